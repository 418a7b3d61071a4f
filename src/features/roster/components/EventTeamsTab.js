import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/CardList';
import { EmptyState } from '../../../components/EmptyState';
import { Fill } from '../../../components/Fill';
import { isClosed, isPlayer } from '../../../domain/event';
import { formatCount } from '../../../domain/text';
import { selectEvent } from '../../events/eventsSlice';
import { selectTeam, selectTeamCount } from '../../teams/teamsSlice';
import { selectTeamEntries } from '../rosterSelectors';
import { AssignMembersSheet } from './AssignMembersSheet';
import { EventTeamMenu } from './EventTeamMenu';
import { EventTeamRow } from './EventTeamRow';
import { LinkTeamsSheet } from './LinkTeamsSheet';
import { TabSummary } from './TabSummary';

const getEntryId = ({ team }) => team.id;

function describeEmptyTab(event, hasUnlinkedTeams) {
  if (isClosed(event)) {
    return `This event is ${event.status}, and no team is linked to it.`;
  }
  const teamsRule = event.entrantType === 'team' ? 'compete' : 'are optional';
  const verb = hasUnlinkedTeams ? 'Link' : 'Create';
  return `Teams ${teamsRule} in this event. ${verb} a team and its members join the roster.`;
}

export function EventTeamsTab({ eventId }) {
  const navigation = useNavigation();
  const event = useSelector(state => selectEvent(state, eventId));
  const entries = useSelector(state => selectTeamEntries(state, eventId));
  const hasUnlinkedTeams = useSelector(selectTeamCount) > entries.length;
  // `type` is 'link', or 'menu' or 'assign' with a `teamId`.
  const [sheet, setSheet] = useState(null);
  const sheetTeam = useSelector(state => selectTeam(state, sheet?.teamId));
  if (!event) {
    return null;
  }

  const closeSheet = () => setSheet(null);
  const openTeamEditor = () => navigation.navigate('TeamEditor', { eventId });
  const addButtonProps = hasUnlinkedTeams
    ? { label: 'Link teams', icon: 'link-variant', onPress: () => setSheet({ type: 'link' }) }
    : { label: 'New team', icon: 'plus', onPress: openTeamEditor };

  const isTeamEvent = event.entrantType === 'team';
  const needsTeams = isTeamEvent && !isClosed(event);
  const unassignedCount = event.roster.filter(member => isPlayer(member) && !member.teamId).length;

  return (
    <Fill>
      {entries.length === 0 ? (
        <EmptyState
          icon="shield-account-outline"
          tone={isClosed(event) ? 'neutral' : 'accent'}
          title="No teams linked"
          message={describeEmptyTab(event, hasUnlinkedTeams)}
        >
          {!isClosed(event) && <Button {...addButtonProps} />}
        </EmptyState>
      ) : (
        <CardList
          items={entries}
          getKey={getEntryId}
          renderRow={({ team, playerNames }) => (
            <EventTeamRow
              team={team}
              playerNames={playerNames}
              isFlagged={needsTeams && playerNames.length === 0}
              onPress={() => setSheet({ type: 'menu', teamId: team.id })}
            />
          )}
          header={
            <>
              <TabSummary
                title={formatCount(entries.length, 'team')}
                caption={isTeamEvent ? 'Teams compete' : 'Players compete in team colours'}
              >
                {!isClosed(event) && <Button {...addButtonProps} variant="secondary" isCompact />}
              </TabSummary>
              {needsTeams && unassignedCount > 0 && (
                <Banner
                  message={`${formatCount(unassignedCount, 'player')} without a team won’t compete. Tap a team to assign them.`}
                />
              )}
            </>
          }
        />
      )}
      {sheet?.type === 'link' && (
        <LinkTeamsSheet eventId={eventId} onCreatePress={openTeamEditor} onClose={closeSheet} />
      )}
      {sheetTeam && sheet.type === 'menu' && (
        <EventTeamMenu
          event={event}
          team={sheetTeam}
          onAssignPress={() => setSheet({ type: 'assign', teamId: sheetTeam.id })}
          onClose={closeSheet}
        />
      )}
      {sheetTeam && sheet.type === 'assign' && (
        <AssignMembersSheet eventId={eventId} team={sheetTeam} onClose={closeSheet} />
      )}
    </Fill>
  );
}
