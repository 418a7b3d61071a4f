import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { FormField } from '../../../components/form/FormField';
import { SegmentedField } from '../../../components/form/SegmentedField';
import { SelectField } from '../../../components/form/SelectField';
import { StepperField } from '../../../components/form/StepperField';
import { usesLaps } from '../../../domain/event';
import { canUseLaps } from '../../../domain/eventFormat';
import { formatEventFormat } from '../../../domain/eventLabels';
import { MAX_LAPS, MAX_ROUNDS } from '../../../domain/limits';
import { RANKING_METHODS } from '../../../domain/standingLabels';
import { selectCategories, selectModes } from '../../catalog/catalogSlice';
import { FieldRow } from './FieldRow';
import { LockedField } from './LockedField';
import { useEventFormat } from './useEventFormat';

const RANKING_OPTIONS = Object.entries(RANKING_METHODS).map(([value, { label }]) => ({
  value,
  label,
}));

function toCategoryOption({ id, name, icon }) {
  return { value: id, label: name, icon };
}

function toModeOption(mode) {
  return { value: mode.id, label: mode.name, icon: mode.usesLaps ? 'speedometer' : 'tune-variant' };
}

/** Category, mode, rounds, laps and ranking. `event` is undefined for a new event. */
export function FormatFields({ form, event }) {
  const { control } = form;
  const categories = useSelector(selectCategories);
  const modes = useSelector(selectModes);
  const categoryOptions = useMemo(() => categories.map(toCategoryOption), [categories]);
  const modeOptions = useMemo(() => modes.map(toModeOption), [modes]);
  const {
    format,
    handleCategoryChange,
    handleModeChange,
    handleLapsChange,
    handleRankingMethodChange,
  } = useEventFormat(form, event);
  const hasLapsField = canUseLaps(format, modes) || usesLaps(format);
  const rankingMethod = RANKING_METHODS[format.rankingMethod];

  const categoryAndModeFields = (
    <FieldRow>
      <FormField
        as={SelectField}
        control={control}
        name="categoryId"
        label="Category"
        options={categoryOptions}
        onChange={handleCategoryChange}
      />
      <FormField
        as={SelectField}
        control={control}
        name="modeId"
        label="Mode"
        options={modeOptions}
        onChange={handleModeChange}
      />
    </FieldRow>
  );

  if (event?.status === 'finished') {
    return (
      <>
        {categoryAndModeFields}
        <FormField
          as={LockedField}
          control={control}
          name="rankingMethod"
          label="Format"
          text={`${formatEventFormat(event)} · ${RANKING_METHODS[event.rankingMethod].label}`}
          hint="Reopen the event from Results to change its rounds, laps or ranking."
        />
      </>
    );
  }

  return (
    <>
      {categoryAndModeFields}
      <FieldRow>
        <FormField
          as={StepperField}
          control={control}
          name="rounds"
          label="Rounds"
          min={1}
          max={MAX_ROUNDS}
          onChange={() => form.trigger('rounds')}
        />
        {hasLapsField && (
          <FormField
            as={StepperField}
            control={control}
            name="laps"
            label="Laps per round"
            min={0}
            max={MAX_LAPS}
            onChange={handleLapsChange}
          />
        )}
      </FieldRow>
      {hasLapsField ? (
        <FormField
          as={SegmentedField}
          control={control}
          name="rankingMethod"
          label="Rank by"
          options={RANKING_OPTIONS}
          hint={rankingMethod.description}
          onChange={handleRankingMethodChange}
        />
      ) : (
        <FormField
          as={LockedField}
          control={control}
          name="rankingMethod"
          label="Rank by"
          text={rankingMethod.label}
          hint={`${rankingMethod.description} To time laps instead, choose a mode such as Race.`}
        />
      )}
    </>
  );
}
