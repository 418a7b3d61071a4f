import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ChangeFlash } from '../../../components/ChangeFlash';
import { Icon } from '../../../components/Icon';
import { NO_VALUE } from '../../../domain/standingLabels';
import { createStylesHook } from '../../../theme/ThemeContext';
import { TOUCH_TARGET } from '../../../theme/tokens';
import { HIGHLIGHT_COLORS } from '../components/highlightColors';
import { COLUMN_WIDTH } from './gridMetrics';

const CELL_GAP = 6;
// Longer than mm:ss.SSS: a lap of an hour or more.
const MAX_REGULAR_TEXT_LENGTH = 9;

/** One time or score. Its props are primitives, so it re-renders only when its content changes. */
export const ValueCell = memo(function ValueCell({
  entrantId,
  round,
  lap,
  text,
  highlight,
  label,
  isSuggested,
  onPress,
}) {
  const styles = useStyles();
  const cellStyles = [
    styles.cell,
    text === null && styles.empty,
    styles[highlight],
    isSuggested && styles.suggested,
  ];
  const content = isSuggested ? (
    <Icon name="plus" color="accentText" />
  ) : (
    <AppText
      weight="semiBold"
      color={text === null ? 'textMuted' : (HIGHLIGHT_COLORS[highlight] ?? 'text')}
      isTabular
      numberOfLines={1}
      maxFontSizeMultiplier={1.1}
      testID="fixed-size-cell-text"
      style={[
        highlight === 'invalid' && styles.invalidText,
        text?.length > MAX_REGULAR_TEXT_LENGTH && styles.longText,
      ]}
    >
      {text ?? NO_VALUE}
    </AppText>
  );

  if (!onPress) {
    return (
      <View accessible role="img" aria-label={label} style={cellStyles}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress({ entrantId, round, lap })}
      style={({ pressed }) => [cellStyles, pressed && styles.suggested]}
    >
      <ChangeFlash value={text} />
      {content}
    </Pressable>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  cell: {
    width: COLUMN_WIDTH - CELL_GAP,
    height: TOUCH_TARGET,
    marginRight: CELL_GAP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
  },
  empty: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
    backgroundColor: colors.transparent,
  },
  fastestLap: { backgroundColor: colors.fastestLapTint },
  personalBest: { backgroundColor: colors.successTint },
  suggested: {
    borderWidth: 1,
    borderStyle: 'solid',
    borderColor: colors.accentText,
    backgroundColor: colors.accentTint,
  },
  invalidText: { textDecorationLine: 'line-through' },
  longText: { fontSize: 12 },
}));
