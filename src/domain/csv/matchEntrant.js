import memoize from 'lodash/memoize';
import { toSearchKey } from '../text';
import { createLookup, filterByGamerTag } from './createLookup';
import { quoteValue } from './readSheet';

// An entrant without a gamer tag matches any tag, and one with a different tag never does.
function narrowByGamerTag(namesakes, gamerTag) {
  if (gamerTag === null) {
    return namesakes;
  }
  const exactMatches = filterByGamerTag(namesakes, gamerTag);
  if (exactMatches.length > 0) {
    return exactMatches;
  }
  return gamerTag === '' ? namesakes : filterByGamerTag(namesakes, '');
}

/** Returns `matchEntrant(lapRow)`, which returns `{ entrant }` or, without one match, `{ message }`. */
export function createEntrantMatcher({ event, entrants }) {
  // Timing tools often drop accents, and games know a player only by gamer tag.
  const lookups = [
    createLookup(entrants, 'name'),
    createLookup(entrants, 'name', toSearchKey),
    createLookup(entrants, 'gamerTag'),
  ];

  function matchName(name, gamerTag) {
    const namesakes = lookups.map(findEntrants => findEntrants(name)).find(found => found.length);
    const matches = narrowByGamerTag(namesakes ?? [], gamerTag);
    if (matches.length === 1) {
      return { entrant: matches[0] };
    }
    const label = quoteValue(gamerTag && gamerTag !== name ? `${name} (${gamerTag})` : name);
    return {
      message:
        matches.length === 0
          ? `${label} isn’t competing in this event. Check the spelling, or add them first.`
          : `${label} matches ${matches.length} entrants. Give each a gamer tag, on the roster and in a Gamer tag column.`,
    };
  }

  const getMatch = memoize(matchName, (name, gamerTag) => `${name}\n${gamerTag}`);
  return ({ entrantName, gamerTag, teamName }) =>
    event.entrantType === 'team'
      ? getMatch(teamName || entrantName, null)
      : getMatch(entrantName, gamerTag);
}
