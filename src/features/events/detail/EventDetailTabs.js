import { memo, useState } from 'react';
import { DeferredContent } from '../../../components/DeferredContent';
import { Fill } from '../../../components/Fill';
import { ResultsTab } from '../../results/components/ResultsTab';
import { EventTeamsTab } from '../../roster/components/EventTeamsTab';
import { RosterTab } from '../../roster/components/RosterTab';
import { UnderlineTabs } from './UnderlineTabs';

const TAB_COMPONENTS = { Roster: RosterTab, Teams: EventTeamsTab, Results: ResultsTab };

export const EventDetailTabs = memo(function EventDetailTabs({ eventId, isFinished }) {
  const [selectedLabel, setSelectedLabel] = useState(isFinished ? 'Results' : 'Roster');
  const SelectedTab = TAB_COMPONENTS[selectedLabel];
  return (
    <>
      <UnderlineTabs
        labels={Object.keys(TAB_COMPONENTS)}
        selectedLabel={selectedLabel}
        onChange={setSelectedLabel}
      />
      <Fill>
        <DeferredContent key={selectedLabel}>
          <SelectedTab eventId={eventId} />
        </DeferredContent>
      </Fill>
    </>
  );
});
