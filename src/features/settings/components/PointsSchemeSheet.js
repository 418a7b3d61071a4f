import { yupResolver } from '@hookform/resolvers/yup';
import isEqual from 'lodash/isEqual';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { Fill } from '../../../components/Fill';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { IconButton } from '../../../components/IconButton';
import { Sheet, SheetScrollView, useSheetDismissGuard } from '../../../components/overlay/Sheet';
import { Row } from '../../../components/Row';
import { MAX_ENTRANTS } from '../../../domain/limits';
import {
  POINTS_PRESETS,
  pointsFormSchema,
  toPointsFormValues,
  toPointsScheme,
} from '../../../domain/pointsScheme';
import { formatCount } from '../../../domain/text';
import { PointsGrid } from './PointsGrid';

/** Returns the message of the first invalid cell, or of the list itself. */
function getErrorMessage(positionErrors) {
  return Array.isArray(positionErrors)
    ? positionErrors.find(Boolean)?.points.message
    : (positionErrors?.root ?? positionErrors)?.message;
}

function PointsSchemeForm({ pointsScheme, onSave, onClose }) {
  const { control, handleSubmit, formState } = useForm({
    defaultValues: toPointsFormValues(pointsScheme),
    resolver: yupResolver(pointsFormSchema),
  });
  const { fields, append, remove, replace } = useFieldArray({ control, name: 'positions' });
  const positions = useWatch({ control, name: 'positions' });
  const editedScheme = toPointsScheme({ positions });
  const errorMessage = getErrorMessage(formState.errors.positions);
  useSheetDismissGuard(formState.isDirty);

  async function saveScheme(values) {
    const { isSuccess } = await onSave(toPointsScheme(values));
    if (isSuccess) {
      onClose();
    }
  }

  return (
    <>
      <SheetScrollView>
        <FieldFrame label="Presets">
          <Row isWrapping role="radiogroup" aria-label="Presets">
            {POINTS_PRESETS.map(preset => (
              <ChoiceChip
                key={preset.name}
                label={preset.name}
                isSelected={isEqual(preset.pointsScheme, editedScheme)}
                onPress={() => replace(toPointsFormValues(preset.pointsScheme).positions)}
              />
            ))}
          </Row>
        </FieldFrame>
        <FieldFrame label="Points by position">
          <PointsGrid control={control} fields={fields} />
        </FieldFrame>
        <Row>
          <Fill>
            <AppText variant="subtitle">{formatCount(fields.length, 'position')}</AppText>
            <AppText variant="caption" color="textMuted">
              Everyone further down gets 0.
            </AppText>
          </Fill>
          <IconButton
            icon="minus"
            label="Remove last position"
            isDisabled={fields.length <= 1}
            onPress={() => remove(fields.length - 1)}
          />
          <IconButton
            icon="plus"
            color="accentText"
            label="Add position"
            isDisabled={fields.length >= MAX_ENTRANTS}
            onPress={() => append({ points: '' })}
          />
        </Row>
      </SheetScrollView>
      {errorMessage ? (
        <AppText role="alert" variant="caption" weight="medium" color="error">
          {errorMessage}
        </AppText>
      ) : null}
      <Button label="Save points" onPress={handleSubmit(saveScheme)} />
    </>
  );
}

/** `onSave(pointsScheme)` resolves `{ isSuccess }`. The sheet calls `onClose` after a success. */
export function PointsSchemeSheet({ title, subtitle, ...formProps }) {
  return (
    <Sheet title={title} subtitle={subtitle} onClose={formProps.onClose}>
      <PointsSchemeForm {...formProps} />
    </Sheet>
  );
}
