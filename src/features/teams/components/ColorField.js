import { View } from 'react-native';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { OptionGrid } from '../../../components/form/OptionGrid';
import { Icon } from '../../../components/Icon';
import { PALETTE } from '../../../domain/palette';
import { createStylesHook } from '../../../theme/ThemeContext';
import { radii } from '../../../theme/tokens';

const COLOR_OPTIONS = PALETTE.map(({ name, color }) => ({ value: color, label: name }));
const RING_WIDTH = 2;

function Swatch({ value: color, isSelected }) {
  const styles = useStyles();
  return (
    <View style={[styles.ring, isSelected && styles.selectedRing]}>
      <View style={[styles.swatch, { backgroundColor: color }]}>
        {isSelected && <Icon name="check-bold" size={18} color="onAccent" />}
      </View>
    </View>
  );
}

export function ColorField({ label, value, onChange, error }) {
  return (
    <FieldFrame label={label} error={error}>
      <OptionGrid
        label={label}
        options={COLOR_OPTIONS}
        value={value}
        onChange={onChange}
        Option={Swatch}
      />
    </FieldFrame>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  ring: {
    flex: 1,
    padding: RING_WIDTH,
    borderRadius: radii.field,
    borderWidth: RING_WIDTH,
    borderColor: colors.transparent,
  },
  selectedRing: { borderColor: colors.text },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field - 2 * RING_WIDTH,
  },
}));
