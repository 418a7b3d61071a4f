import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/Button';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { FormField } from '../../../components/form/FormField';
import { SheetScrollView, useSheetDismissGuard } from '../../../components/overlay/Sheet';
import { Row } from '../../../components/Row';
import { MS_PER_SECOND } from '../../../domain/lapTime';
import { parsePenaltySeconds, penaltySchema } from '../../../domain/penalty';
import { setPenalty } from '../entrantThunks';

const PRESET_SECONDS = ['3', '5', '10', '30'];

export function PenaltyForm({ eventId, entrant, onCancel, onSaved }) {
  const dispatch = useDispatch();
  const hasPenalty = entrant.penaltyMs > 0;
  const { control, formState, handleSubmit, setValue, watch } = useForm({
    resolver: yupResolver(penaltySchema),
    defaultValues: {
      seconds: hasPenalty ? String(entrant.penaltyMs / MS_PER_SECOND) : '',
      reason: entrant.penaltyReason,
    },
  });
  useSheetDismissGuard(formState.isDirty);

  async function savePenalty(penaltyMs, penaltyReason) {
    const { isSuccess } = await dispatch(
      setPenalty({ eventId, entrantId: entrant.id, penaltyMs, penaltyReason }),
    );
    if (isSuccess) {
      onSaved();
    }
  }

  const handleSavePress = handleSubmit(({ seconds, reason }) =>
    savePenalty(parsePenaltySeconds(seconds), reason),
  );
  return (
    <>
      <SheetScrollView>
        <FormField
          control={control}
          name="seconds"
          label="Penalty in seconds"
          hint="The sum of all their penalties, added to their total once."
          inputMode="decimal"
        />
        <Row isWrapping>
          {PRESET_SECONDS.map(seconds => (
            <ChoiceChip
              key={seconds}
              label={`${seconds} s`}
              isSelected={watch('seconds') === seconds}
              onPress={() =>
                setValue('seconds', seconds, { shouldDirty: true, shouldValidate: true })
              }
            />
          ))}
        </Row>
        <FormField
          control={control}
          name="reason"
          label="Reason (optional)"
          placeholder="Track limits"
          onSubmitEditing={handleSavePress}
        />
      </SheetScrollView>
      <Row gap={10}>
        {hasPenalty ? (
          <Button
            label="Remove penalty"
            variant="destructive"
            flex={1}
            onPress={() => savePenalty(0, '')}
          />
        ) : (
          <Button label="Cancel" variant="secondary" flex={1} onPress={onCancel} />
        )}
        <Button label="Save penalty" flex={1} onPress={handleSavePress} />
      </Row>
    </>
  );
}
