import { FormField } from '../../../components/form/FormField';
import { SegmentedField } from '../../../components/form/SegmentedField';
import { isBeforeStart } from '../../../domain/event';
import { LockedField } from './LockedField';

const ENTRANT_TYPE_OPTIONS = [
  { value: 'participant', label: 'Players' },
  { value: 'team', label: 'Teams' },
];

const VISIBILITY_OPTIONS = [
  { value: 'public', label: 'Public', icon: 'earth' },
  { value: 'private', label: 'Private', icon: 'lock' },
];

/** Entrant type, participant cap and visibility. `event` is undefined for a new event. */
export function AttendanceFields({ control, event }) {
  return (
    <>
      {!event || isBeforeStart(event) ? (
        <FormField
          as={SegmentedField}
          control={control}
          name="entrantType"
          label="Who competes"
          options={ENTRANT_TYPE_OPTIONS}
        />
      ) : (
        <LockedField
          label="Who competes"
          text={ENTRANT_TYPE_OPTIONS.find(option => option.value === event.entrantType).label}
          hint="Duplicate the event to change who competes."
        />
      )}
      <FormField
        control={control}
        name="maxParticipants"
        label="Maximum participants (optional)"
        placeholder="No limit"
        inputMode="numeric"
        hint="Only players count. Hosts and casters don’t take a spot."
      />
      <FormField
        as={SegmentedField}
        control={control}
        name="visibility"
        label="Visibility"
        options={VISIBILITY_OPTIONS}
        hint="A private event shows a lock. Nothing is published either way."
      />
    </>
  );
}
