import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyStateContent } from '../../../components/EmptyState';
import { Row } from '../../../components/Row';
import { spacing } from '../../../theme/tokens';
import { EventCard } from '../../events/components/EventCard';
import { selectNextEvent, selectUpcomingCount } from '../homeSelectors';

export function NextEventSection({ now }) {
  const navigation = useNavigation();
  const nextEvent = useSelector(state => selectNextEvent(state, now));
  const hasUpcomingEvents = useSelector(state => selectUpcomingCount(state, now) > 0);
  return (
    <>
      <Row style={styles.header}>
        <AppText role="heading" variant="title" style={styles.title}>
          Next up
        </AppText>
        <Button
          isCompact
          variant="text"
          label="All events"
          onPress={() =>
            navigation.navigate('Events', { segment: hasUpcomingEvents ? 'upcoming' : 'past' })
          }
        />
      </Row>
      {nextEvent ? (
        <EventCard event={nextEvent} />
      ) : (
        <Card>
          <EmptyStateContent
            icon="calendar-blank-outline"
            title={hasUpcomingEvents ? 'Nothing else coming up' : 'Nothing coming up'}
            message="Plan a new event, or duplicate one to keep its roster."
          />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margins cancel the padding that makes the text button a full touch target.
  header: { marginVertical: -spacing.sm, marginRight: -spacing.md },
  title: { flex: 1, fontSize: 18 },
});
