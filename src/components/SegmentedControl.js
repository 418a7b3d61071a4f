import { SegmentedButtons } from 'react-native-paper';
import { createStylesHook } from '../theme/ThemeContext';
import { MAX_FONT_SCALE, radii } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

const SEGMENT_RADIUS = 11;
// Paper rounds a segment's press feedback to five times the theme's roundness.
const PAPER_THEME = { roundness: SEGMENT_RADIUS / 5 };

/** `options` is `[{ value, label, icon }]`. */
export function SegmentedControl({ options, value, onChange, isDisabled, style }) {
  const styles = useStyles();
  const buttons = options.map(option => {
    const isSelected = option.value === value;
    const color = isSelected ? 'onAccent' : 'textMuted';
    return {
      value: option.value,
      accessibilityLabel: option.label,
      disabled: isDisabled,
      style: styles.segment,
      // Paper's own label has 16 points of fixed padding, which truncates three labels with icons on
      // a narrow phone, so the icon slot draws the whole content.
      icon: () => (
        <Row gap={4} style={styles.content}>
          {option.icon && <Icon name={option.icon} size={17} color={color} />}
          <AppText
            weight="semiBold"
            color={color}
            numberOfLines={1}
            maxFontSizeMultiplier={option.icon ? 1.1 : MAX_FONT_SCALE}
            testID={option.icon && 'fixed-size-segment-label'}
          >
            {option.label}
          </AppText>
        </Row>
      ),
    };
  });
  return (
    <SegmentedButtons
      buttons={buttons}
      value={value}
      onValueChange={onChange}
      theme={PAPER_THEME}
      style={[styles.track, isDisabled && styles.disabled, style]}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: {
    padding: 2,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  segment: {
    minWidth: 52,
    borderWidth: 0,
    // Paper squares the inner corners through both the shorthand and the per-corner properties.
    borderRadius: SEGMENT_RADIUS,
    borderTopLeftRadius: SEGMENT_RADIUS,
    borderTopRightRadius: SEGMENT_RADIUS,
    borderBottomLeftRadius: SEGMENT_RADIUS,
    borderBottomRightRadius: SEGMENT_RADIUS,
    overflow: 'hidden',
  },
  content: { minWidth: 32, height: 26, justifyContent: 'center', marginHorizontal: -16 },
  disabled: { opacity: 0.5 },
}));
