import { useState } from 'react';
import { Fill } from '../../../components/Fill';
import { EventTeamsTab } from '../../roster/components/EventTeamsTab';
import { RosterTab } from '../../roster/components/RosterTab';
import { UnderlineTabs } from './UnderlineTabs';

const TAB_COMPONENTS = { Roster: RosterTab, Teams: EventTeamsTab };

export function EventDetailTabs({ event }) {
  const [selectedLabel, setSelectedLabel] = useState('Roster');
  const SelectedTab = TAB_COMPONENTS[selectedLabel];
  return (
    <>
      <UnderlineTabs
        labels={Object.keys(TAB_COMPONENTS)}
        selectedLabel={selectedLabel}
        onChange={setSelectedLabel}
      />
      <Fill>
        <SelectedTab eventId={event.id} />
      </Fill>
    </>
  );
}
