import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Fill } from '../../../components/Fill';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { spacing } from '../../../theme/tokens';
import { pickTip } from '../tips';

export function TipCard() {
  const [tip, setTip] = useState(() => pickTip(null));
  return (
    <Card contentStyle={styles.content}>
      <IconTile icon="lightbulb-on-outline" />
      <Fill style={styles.text}>
        <AppText variant="label" color="textMuted">
          Tip
        </AppText>
        <AppText testID="tip" aria-live="polite" weight="medium">
          {tip}
        </AppText>
      </Fill>
      <IconButton
        variant="plain"
        icon="refresh"
        label="Show another tip"
        onPress={() => setTip(pickTip(tip))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The minimum height holds two lines, so that refreshing does not move the cards below.
  content: {
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
  text: { gap: 2, marginLeft: spacing.md },
});
