import { memo, useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Input } from '../../../components/form/Input';
import { useFieldStyles } from '../../../components/form/useFieldStyles';
import { PositionBadge } from '../../../components/PositionBadge';
import { MAX_POINTS } from '../../../domain/limits';
import { MEDALS } from '../../../domain/standings';
import { createStylesHook } from '../../../theme/ThemeContext';
import { fonts, spacing } from '../../../theme/tokens';

const PointsCell = memo(function PointsCell({ control, index }) {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const { field, fieldState } = useController({ control, name: `positions.${index}.points` });
  const { ref, value, onChange } = field;
  return (
    <View style={styles.cell}>
      <PositionBadge position={index + 1} medal={MEDALS[index]} size={24} />
      <View
        style={[
          fieldStyles.box,
          styles.box,
          isFocused && fieldStyles.focused,
          fieldState.invalid && fieldStyles.invalid,
        ]}
      >
        <Input
          ref={ref}
          aria-label={`Points for position ${index + 1}`}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          maxLength={String(MAX_POINTS).length}
          selectTextOnFocus
          style={styles.input}
        />
      </View>
    </View>
  );
});

/** One number field per item of the form's `positions` array, five to a row. */
export function PointsGrid({ control, fields }) {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {fields.map((field, index) => (
        <PointsCell key={field.id} control={control} index={index} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
  cell: { width: '20%', alignItems: 'center', gap: spacing.xs, padding: spacing.xs },
  box: { alignSelf: 'stretch', backgroundColor: colors.background },
  input: { textAlign: 'center', fontFamily: fonts.bold, fontVariant: ['tabular-nums'] },
}));
