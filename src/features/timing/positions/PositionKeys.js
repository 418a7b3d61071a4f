import chunk from 'lodash/chunk';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/Row';
import { Touchable } from '../../../components/Touchable';
import { createStylesHook } from '../../../theme/ThemeContext';
import { radii } from '../../../theme/tokens';

const MAX_KEYS_PER_ROW = 6;
const KEY_GAP = 6;

/** One key for each of `positions`, spread evenly over as few rows as they need. */
export function PositionKeys({ positions, currentPosition, onPress }) {
  const styles = useStyles();
  const rowCount = Math.ceil(positions.length / MAX_KEYS_PER_ROW);
  const rows = chunk(positions, Math.ceil(positions.length / rowCount));

  function renderKey(position) {
    const isCurrent = position === currentPosition;
    return (
      <Touchable
        key={position}
        role="radio"
        aria-label={`Position ${position}`}
        aria-checked={isCurrent}
        onPress={() => onPress(position)}
        style={[styles.key, isCurrent && styles.currentKey]}
      >
        <AppText
          variant="subtitle"
          weight="bold"
          color={isCurrent ? 'accentText' : 'text'}
          isTabular
        >
          {position}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label="Move to position" style={styles.grid}>
      {rows.map(rowPositions => (
        <Row key={rowPositions[0]} gap={KEY_GAP}>
          {rowPositions.map(renderKey)}
        </Row>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  grid: { gap: KEY_GAP },
  key: {
    flex: 1,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.surfaceRaised,
  },
  currentKey: {
    borderWidth: 1,
    borderColor: colors.accentText,
    backgroundColor: colors.accentTint,
  },
}));
