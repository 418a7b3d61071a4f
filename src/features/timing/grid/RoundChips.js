import range from 'lodash/range';
import { memo, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { TOUCH_TARGET } from '../../../theme/tokens';

const CHIP_GAP = 6;

export const RoundChips = memo(function RoundChips({ roundCount, value, onChange }) {
  const scrollRef = useRef(null);
  useEffect(() => {
    // The previous round's chip stays in view.
    if (value > 1) {
      scrollRef.current.scrollTo({ x: (value - 2) * (TOUCH_TARGET + CHIP_GAP), animated: false });
    }
  }, [value]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {range(1, roundCount + 1).map(round => (
        <ChoiceChip
          key={round}
          label={round === value ? `Round ${round}` : String(round)}
          accessibilityLabel={`Round ${round}`}
          isSelected={round === value}
          onPress={() => onChange(round)}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  chips: { gap: CHIP_GAP },
});
