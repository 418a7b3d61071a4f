import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { EventCover } from '../../../components/EventCover';
import { IconText, IconTextList } from '../../../components/IconText';
import { Row } from '../../../components/Row';
import { countPlayers } from '../../../domain/event';
import { formatPlayerCount } from '../../../domain/eventLabels';
import { spacing } from '../../../theme/tokens';
import { selectCategory } from '../../catalog/catalogSlice';
import { useDateFormats } from '../../shell/useDateFormats';
import { selectCategoryModeLabel, selectWinnerName } from '../eventSelectors';
import { EventStatusChip } from './EventStatusChip';
import { PrivateMark } from './PrivateMark';

/** An event's cover and summary, which opens Event Detail. */
export const EventCard = memo(function EventCard({ event }) {
  const navigation = useNavigation();
  const { formatDateTime } = useDateFormats();
  const category = useSelector(state => selectCategory(state, event.categoryId));
  const categoryModeLabel = useSelector(state => selectCategoryModeLabel(state, event));
  const winnerName = useSelector(state => selectWinnerName(state, event));

  const dateText = formatDateTime(event.startsAt);
  const capSuffix = event.maxParticipants === null ? '' : `/${event.maxParticipants}`;
  const accessibilityLabel = [
    event.name,
    event.visibility,
    categoryModeLabel,
    dateText,
    formatPlayerCount(event),
    winnerName ? `finished, won by ${winnerName}` : event.status,
  ].join(', ');

  return (
    <Card
      accessibilityLabel={accessibilityLabel}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
    >
      <EventCover category={category} style={styles.cover}>
        <IconText icon={category.icon} text={categoryModeLabel} variant="label" color="onCover" />
        <Row>
          <AppText variant="title" color="onCover" numberOfLines={3} style={styles.name}>
            {event.name}
          </AppText>
          {event.visibility === 'private' && <PrivateMark size={16} />}
        </Row>
        {winnerName ? (
          <IconText icon="crown" text={`Won by ${winnerName}`} color="onCover" />
        ) : null}
      </EventCover>
      <Row style={styles.footer}>
        <IconTextList style={styles.summary}>
          <IconText
            icon="calendar-blank-outline"
            text={dateText}
            color="textMuted"
            numberOfLines={2}
          />
          <IconText
            icon="account-multiple"
            text={`${countPlayers(event)}${capSuffix}`}
            color="textMuted"
          />
        </IconTextList>
        <EventStatusChip status={event.status} />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  cover: { minHeight: 84, gap: 6, paddingHorizontal: spacing.lg, paddingVertical: 15 },
  name: { flexShrink: 1 },
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  summary: { flex: 1 },
});
