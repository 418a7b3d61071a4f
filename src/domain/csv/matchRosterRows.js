import memoize from 'lodash/memoize';
import uniq from 'lodash/uniq';
import { MEMBER_ROLE_ID, PLAYER_ROLE_ID } from '../catalog';
import { toNameKey } from '../text';
import { createLookup, filterByGamerTag } from './createLookup';
import { quoteValue } from './readSheet';

function getIdentityKey({ displayName, gamerTag }) {
  return `${toNameKey(displayName)}\n${toNameKey(gamerTag)}`;
}

/**
 * Returns `matchParticipant(row)`, to call for each of `rows` in order. It returns `{ message }`, or
 * `{ savedParticipant, hasNamesake }`, where `savedParticipant` is undefined for a new one.
 */
export function createParticipantMatcher(rows, participants, roster) {
  const findNamesakes = createLookup(participants, 'displayName');
  const findNamesakeRows = createLookup(rows, 'displayName');
  const taggedRowKeys = new Set(rows.filter(row => row.gamerTag).map(getIdentityKey));
  const rosterIds = new Set(roster.map(member => member.participantId));
  const lineNumbersByKey = new Map();
  const matchedParticipants = new Set();

  function listCandidates({ displayName, gamerTag }) {
    const namesakes = findNamesakes(displayName).filter(saved => !matchedParticipants.has(saved));
    if (gamerTag === '') {
      return namesakes.filter(saved => !taggedRowKeys.has(getIdentityKey(saved)));
    }
    const exactMatches = filterByGamerTag(namesakes, gamerTag);
    const isOnlyRowOfName = findNamesakeRows(displayName).length === 1;
    return exactMatches.length === 0 && isOnlyRowOfName
      ? filterByGamerTag(namesakes, '')
      : exactMatches;
  }

  return function matchParticipant(row) {
    const { lineNumber, displayName, gamerTag } = row;
    const key = getIdentityKey(row);
    if (gamerTag !== '' && lineNumbersByKey.has(key)) {
      const label = quoteValue(`${displayName} (${gamerTag})`);
      return {
        message: `${label} is already on line ${lineNumbersByKey.get(key)}. Remove one of the two.`,
      };
    }
    lineNumbersByKey.set(key, lineNumber);

    const candidates = listCandidates(row);
    const rosterCandidates = candidates.filter(({ id }) => rosterIds.has(id));
    const matches = rosterCandidates.length > 0 ? rosterCandidates : candidates;
    if (matches.length > 1) {
      return {
        message: `${quoteValue(displayName)} matches ${matches.length} saved people. Give each a gamer tag, in Lapcrown and in a Gamer tag column.`,
      };
    }
    const [savedParticipant] = matches;
    matchedParticipants.add(savedParticipant);
    const nameCount = findNamesakes(displayName).length + findNamesakeRows(displayName).length;
    return { savedParticipant, hasNamesake: !savedParticipant && nameCount > 1 };
  };
}

/**
 * Returns `matchRoles(row)`, which returns `{ roleIds, teamRoleId }` or `{ message }`.
 * A team role, such as Captain, also makes its holder a player.
 */
export function createRoleMatcher(roles) {
  const findRoles = createLookup(roles, 'name');
  const findRole = name =>
    findRoles(name).find(role => role.scope === 'event') ?? findRoles(name)[0];

  function matchRoles({ roleText, roleNames }) {
    // A custom role's own name can contain a separator, as "Sound & Light" does.
    const names = findRole(roleText) ? [roleText] : roleNames;
    const unknownName = names.find(name => !findRole(name));
    if (unknownName) {
      return {
        message: `${quoteValue(names.length === 1 ? roleText : unknownName)} isn’t one of your roles. Check the spelling, or add the role in Settings.`,
      };
    }
    const matches = names.map(findRole);
    return {
      roleIds: uniq(matches.map(role => (role.scope === 'event' ? role.id : PLAYER_ROLE_ID))),
      teamRoleId: matches.find(role => role.scope === 'team')?.id ?? MEMBER_ROLE_ID,
    };
  }
  return memoize(matchRoles, row => row.roleText);
}
