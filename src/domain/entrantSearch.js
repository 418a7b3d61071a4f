import { filterByQuery } from './text';

/** Returns the entrants whose name, gamer tag or team tag matches `query`, in the same order. */
export function filterEntrants(entrants, query) {
  return filterByQuery(entrants, query, ({ name, gamerTag, tag }) => `${name} ${gamerTag} ${tag}`);
}
