import { StyleSheet, View } from 'react-native';
import { formatTags, listMarks } from '../resultLabels';
import { ResultText } from './ResultText';

/** The line under an entrant's name. Tags truncate, and marks wrap unless `isSingleLine`. */
export function EntrantDetails({ standing, rankingMethod, isSingleLine }) {
  const tags = formatTags(standing);
  return (
    <View style={[styles.details, !isSingleLine && styles.wrapping]}>
      {tags ? (
        <ResultText variant="caption" color="textMuted" numberOfLines={1} style={styles.tags}>
          {tags}
        </ResultText>
      ) : null}
      {listMarks(standing, rankingMethod).map(({ text, color }) => (
        <ResultText
          key={color}
          variant="caption"
          weight="semiBold"
          color={color}
          style={isSingleLine && styles.unshrinkable}
        >
          {text}
        </ResultText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', columnGap: 6, overflow: 'hidden' },
  wrapping: { flexWrap: 'wrap' },
  tags: { flexShrink: 1 },
  unshrinkable: { flexShrink: 0 },
});
