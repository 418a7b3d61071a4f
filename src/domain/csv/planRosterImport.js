import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import sortBy from 'lodash/sortBy';
import unionBy from 'lodash/unionBy';
import xor from 'lodash/xor';
import { countPlayers, isPlayer } from '../event';
import { PALETTE } from '../palette';
import { createParticipant } from '../participant';
import { createTeamDefaults } from '../team';
import { toNameKey } from '../text';
import { createParticipantMatcher, createRoleMatcher } from './matchRosterRows';
import { quoteValue } from './readSheet';

/** Returns `getTeam(row)`: the saved team that the row names, or one new team per new name. */
function createTeamResolver(savedTeams, getNewId) {
  const teams = [...savedTeams];
  const teamsByKey = new Map(teams.map(team => [toNameKey(team.name), team]));
  return function getTeam({ teamName: name }) {
    const key = toNameKey(name);
    if (!teamsByKey.has(key)) {
      // Comparing colours with only the latest teams keeps a long sheet linear.
      const defaults = createTeamDefaults(name, teams.slice(1 - PALETTE.length));
      teams.push({ id: getNewId(`team ${key}`), name, ...defaults, members: [] });
      teamsByKey.set(key, teams.at(-1));
    }
    return teamsByKey.get(key);
  };
}

function resolveParticipant(row, savedParticipant, getNewId) {
  if (!savedParticipant) {
    return createParticipant(getNewId(`line ${row.lineNumber}`), row);
  }
  const gainsGamerTag = savedParticipant.gamerTag === '' && row.gamerTag !== '';
  return gainsGamerTag ? { ...savedParticipant, gamerTag: row.gamerTag } : savedParticipant;
}

function getAction({ savedParticipant, participant, previousMember, member }) {
  if (!previousMember) {
    return savedParticipant ? 'add' : 'create';
  }
  const isSame =
    participant === savedParticipant &&
    member.teamId === previousMember.teamId &&
    xor(member.roleIds, previousMember.roleIds).length === 0;
  return isSame ? 'keep' : 'update';
}

/** True if the change could drop an entrant, with their times, from a live event. */
function leavesLiveEntrant(event, { previousMember, member }) {
  if (event.status !== 'live' || !previousMember || !isPlayer(previousMember)) {
    return false;
  }
  return event.entrantType === 'team'
    ? previousMember.teamId !== null &&
        (!isPlayer(member) || member.teamId !== previousMember.teamId)
    : !isPlayer(member);
}

/** Returns `planRow(row)`, which returns an item, or an error with a `message`. */
function createRowPlanner(event, rows, { directory, roles, getNewId }) {
  const participants = Object.values(directory.participants);
  const matchParticipant = createParticipantMatcher(rows, participants, event.roster);
  const matchRoles = createRoleMatcher(roles);
  const getTeam = createTeamResolver(Object.values(directory.teams), getNewId);
  const membersById = keyBy(event.roster, 'participantId');

  return function planRow(row) {
    const { lineNumber } = row;
    const roleMatch = matchRoles(row);
    const match = roleMatch.message ? roleMatch : matchParticipant(row);
    if (match.message) {
      return { lineNumber, message: match.message };
    }
    const participant = resolveParticipant(row, match.savedParticipant, getNewId);
    const previousMember = membersById[participant.id];
    // An empty cell leaves a roster member's team and roles unchanged.
    const team = row.teamName ? getTeam(row) : directory.teams[previousMember?.teamId];
    const { roleIds } = previousMember && row.roleText === '' ? previousMember : roleMatch;
    const member = { participantId: participant.id, roleIds, teamId: team?.id ?? null };
    const item = { ...match, lineNumber, participant, previousMember, member, team };
    if (leavesLiveEntrant(event, item)) {
      const message = `${quoteValue(row.displayName)} is competing now, so an import can’t take away their role or team. Change it on the roster.`;
      return { lineNumber, message };
    }
    return { ...item, teamRoleId: roleMatch.teamRoleId, action: getAction(item) };
  };
}

/** A new team gets its items as members. A saved team's members are left unchanged. */
function listTeamItems(items, savedTeamsById) {
  const itemsByTeamId = groupBy(
    items.filter(item => item.team),
    item => item.team.id,
  );
  return Object.values(itemsByTeamId).map(teamItems => {
    const [{ team }] = teamItems;
    const isNew = !(team.id in savedTeamsById);
    const members = teamItems.map(item => ({
      participantId: item.participant.id,
      roleId: item.teamRoleId,
    }));
    return { team: isNew ? { ...team, members } : team, isNew, memberCount: members.length };
  });
}

/**
 * Plans the import of a parseRosterCsv result. `context` is `{ directory, roles, getNewId }`, where
 * `getNewId(key)` returns the id of a new record.
 *
 * - `items` is `[{ lineNumber, participant, savedParticipant, member, previousMember, team, action }]`,
 *   where `action` is create (a new participant), add (a saved one), update or keep.
 * - `teamItems` is `[{ team, isNew, memberCount }]`, and `errors` are the lines that will be skipped.
 * - `playerCount` is the event's player count after the import.
 */
export function planRosterImport(event, sheet, context) {
  const outcomes = sheet.rows.map(createRowPlanner(event, sheet.rows, context));
  const items = outcomes.filter(outcome => !outcome.message);
  const changedItems = items.filter(item => item.action !== 'keep');
  const roster = unionBy(
    items.map(item => item.member),
    event.roster,
    'participantId',
  );
  return {
    items,
    changeCount: changedItems.length,
    playerCount: countPlayers({ roster }),
    teamItems: listTeamItems(changedItems, context.directory.teams),
    errors: sortBy([...sheet.errors, ...outcomes.filter(outcome => outcome.message)], 'lineNumber'),
  };
}
