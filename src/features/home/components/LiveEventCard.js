import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Gradient } from '../../../components/Gradient';
import { LiveChip } from '../../../components/LiveChip';
import { Row } from '../../../components/Row';
import { Touchable } from '../../../components/Touchable';
import { useTheme } from '../../../theme/ThemeContext';
import { radii, spacing } from '../../../theme/tokens';
import { EventDataBoundary } from '../../events/components/EventDataBoundary';
import { LiveLeaders } from './LiveLeaders';

export const LiveEventCard = memo(function LiveEventCard({ event }) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const eventId = event.id;
  const roundText = `Round ${event.currentRound} of ${event.rounds}`;
  return (
    <Card isHighlighted>
      <Gradient from={colors.accentTint} to={colors.surface} direction="diagonal" />
      <Row gap={0} style={styles.header}>
        <Touchable
          aria-label={`Live: ${event.name}, ${roundText}`}
          onPress={() => navigation.navigate('EventDetail', { eventId })}
          style={styles.summary}
        >
          <Row isWrapping>
            <LiveChip />
            <AppText variant="caption" color="textMuted">
              {roundText}
            </AppText>
          </Row>
          <AppText variant="title" numberOfLines={2}>
            {event.name}
          </AppText>
        </Touchable>
        <Button
          isCompact
          label="Resume"
          icon="play"
          accessibilityLabel={`Resume ${event.name}`}
          onPress={() => navigation.navigate('LiveControl', { eventId })}
        />
      </Row>
      <EventDataBoundary eventId={eventId}>
        <LiveLeaders event={event} />
      </EventDataBoundary>
    </Card>
  );
});

const styles = StyleSheet.create({
  header: { paddingRight: spacing.lg },
  summary: {
    flex: 1,
    gap: 6,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: 14,
    borderRadius: radii.card,
  },
});
