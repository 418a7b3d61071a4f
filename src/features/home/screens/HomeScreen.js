import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyStateContent } from '../../../components/EmptyState';
import { Screen } from '../../../components/layout/Screen';
import { ScreenScrollView } from '../../../components/layout/ScreenScrollView';
import { TabHeader } from '../../../components/layout/TabHeader';
import { Logo } from '../../../components/Logo';
import { listSegmentEvents } from '../../../domain/eventList';
import { spacing } from '../../../theme/tokens';
import { selectLiveEvents } from '../../events/eventSelectors';
import { selectEvents } from '../../events/eventsSlice';
import { selectSettings } from '../../settings/settingsSlice';
import { useDateFormats } from '../../shell/useDateFormats';
import { useNow } from '../../shell/useNow';
import { LiveEventCard } from '../components/LiveEventCard';
import { NextEventSection } from '../components/NextEventSection';
import { StatsCard } from '../components/StatsCard';
import { TipCard } from '../components/TipCard';

export function HomeScreen({ navigation }) {
  const now = useNow();
  const { formatDate } = useDateFormats();
  const events = useSelector(selectEvents);
  const liveEvents = useSelector(selectLiveEvents);
  const areTipsEnabled = useSelector(state => selectSettings(state).tipsEnabled);
  const upcomingEvents = useMemo(
    () => listSegmentEvents(events, { segment: 'upcoming', now }),
    [events, now],
  );

  const newEventButton = (
    <Button
      label="New event"
      icon="plus"
      variant={liveEvents.length > 0 ? 'secondary' : 'primary'}
      onPress={() => navigation.navigate('EventEditor')}
    />
  );

  return (
    <Screen>
      <TabHeader title="Lapcrown" leading={<Logo />}>
        <AppText color="textMuted">{formatDate(now)}</AppText>
      </TabHeader>
      <ScreenScrollView gap={spacing.md}>
        <StatsCard upcomingCount={upcomingEvents.length} />
        {liveEvents.map(event => (
          <LiveEventCard key={event.id} event={event} />
        ))}
        {areTipsEnabled && <TipCard />}
        {events.length === 0 ? (
          <Card>
            <EmptyStateContent
              title="Create your first event"
              message="Add your players, record their laps and crown a winner. Everything stays on this phone."
            >
              {newEventButton}
            </EmptyStateContent>
          </Card>
        ) : (
          <>
            <NextEventSection upcomingEvents={upcomingEvents} />
            {newEventButton}
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
