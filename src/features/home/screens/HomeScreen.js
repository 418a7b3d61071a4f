import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { EmptyStateContent } from '../../../components/EmptyState';
import { Screen } from '../../../components/layout/Screen';
import { ScreenScrollView } from '../../../components/layout/ScreenScrollView';
import { TabHeader } from '../../../components/layout/TabHeader';
import { Logo } from '../../../components/Logo';
import { spacing } from '../../../theme/tokens';
import { selectEventCount } from '../../events/eventsSlice';
import { selectSettings } from '../../settings/settingsSlice';
import { useDateFormats } from '../../shell/useDateFormats';
import { useNow } from '../../shell/useNow';
import { LiveEventsSection } from '../components/LiveEventsSection';
import { NewEventButton } from '../components/NewEventButton';
import { NextEventSection } from '../components/NextEventSection';
import { StatsCard } from '../components/StatsCard';
import { TipCard } from '../components/TipCard';

export function HomeScreen() {
  const now = useNow();
  const { formatDate } = useDateFormats();
  const hasEvents = useSelector(state => selectEventCount(state) > 0);
  const areTipsEnabled = useSelector(state => selectSettings(state).tipsEnabled);

  return (
    <Screen>
      <TabHeader title="Lapcrown" leading={<Logo />}>
        <AppText color="textMuted">{formatDate(now)}</AppText>
      </TabHeader>
      <ScreenScrollView gap={spacing.md}>
        <StatsCard now={now} />
        <LiveEventsSection />
        {areTipsEnabled && <TipCard />}
        {hasEvents ? (
          <>
            <NextEventSection now={now} />
            <NewEventButton />
          </>
        ) : (
          <Card>
            <EmptyStateContent
              title="Create your first event"
              message="Add players, time laps, crown a winner."
            >
              <NewEventButton />
            </EmptyStateContent>
          </Card>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
