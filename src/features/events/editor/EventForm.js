import { yupResolver } from '@hookform/resolvers/yup';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { DeferredContent } from '../../../components/DeferredContent';
import { FormField } from '../../../components/form/FormField';
import { ActionBar } from '../../../components/layout/ActionBar';
import { ScreenScrollView } from '../../../components/layout/ScreenScrollView';
import { removesTimedRound } from '../../../domain/eventEdits';
import {
  createEventFormSchema,
  createEventFormValues,
  toEventDetails,
} from '../../../domain/eventForm';
import { useLeaveGuard } from '../../../navigation/useLeaveGuard';
import { useServices } from '../../../services/ServicesContext';
import { selectCustomFields } from '../../catalog/catalogSlice';
import { selectEntrants } from '../../timing/entrantsSlice';
import { useConfirmClockStop } from '../../timing/stopwatch/useConfirmClockStop';
import { selectEvent } from '../eventsSlice';
import { saveEvent } from '../eventThunks';
import { AttendanceFields } from './AttendanceFields';
import { CustomValueFields } from './CustomValueFields';
import { DateTimeField } from './DateTimeField';
import { DeleteEventButton } from './DeleteEventButton';
import { FormatFields } from './FormatFields';

/** Edits `eventId`, whose lap times must be loaded, or creates an event without it. */
export function EventForm({ eventId, onSaved }) {
  const dispatch = useDispatch();
  const { clock } = useServices();
  const event = useSelector(state => selectEvent(state, eventId));
  const entrants = useSelector(state => selectEntrants(state, eventId));
  const customFields = useSelector(selectCustomFields);
  const confirmClockStop = useConfirmClockStop(eventId);
  const scrollViewRef = useRef(null);

  const [defaultValues] = useState(() =>
    createEventFormValues({ event, customFields, now: clock.getNow() }),
  );
  const schema = createEventFormSchema({ eventData: event && { event, entrants }, customFields });
  const form = useForm({ defaultValues, resolver: yupResolver(schema) });
  const { control } = form;
  const releaseGuard = useLeaveGuard(form.formState.isDirty);

  async function handleValidSubmit(values) {
    const details = toEventDetails(values, customFields);
    if (event && removesTimedRound(event, details) && !(await confirmClockStop())) {
      return;
    }
    const { isSuccess, value: eventData } = await dispatch(saveEvent({ eventId, details }));
    if (isSuccess) {
      releaseGuard();
      onSaved(eventData.event);
    }
  }

  // Focusing an invalid text field scrolls to it, but the ranking field cannot take focus.
  function handleInvalidSubmit(errors) {
    if (errors.rankingMethod) {
      Keyboard.dismiss();
      scrollViewRef.current.scrollTo({ y: 0 });
    }
  }

  return (
    <>
      <DeferredContent>
        <ScreenScrollView ref={scrollViewRef}>
          <FormField
            control={control}
            name="name"
            label="Name"
            placeholder="What’s the event called?"
            autoCapitalize="words"
            autoFocus={!event}
            enterKeyHint="done"
          />
          <FormatFields form={form} event={event} />
          <FormField as={DateTimeField} control={control} name="startsAt" />
          <AttendanceFields control={control} event={event} />
          <CustomValueFields control={control} customFields={customFields} />
          <FormField
            control={control}
            name="notes"
            label="Notes (optional)"
            placeholder="Rules, venue, what to bring"
            multiline
          />
          {event && <DeleteEventButton event={event} onDeleted={releaseGuard} />}
        </ScreenScrollView>
      </DeferredContent>
      <ActionBar>
        <Button
          flex={1}
          label="Save event"
          onPress={form.handleSubmit(handleValidSubmit, handleInvalidSubmit)}
        />
      </ActionBar>
    </>
  );
}
