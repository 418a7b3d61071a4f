import { toSearchKey } from './text';

/** Returns the entrants whose name, gamer tag or team tag matches `query`, in the same order. */
export function filterEntrants(entrants, query) {
  const queryKey = toSearchKey(query);
  if (queryKey === '') {
    return entrants;
  }
  return entrants.filter(({ name, gamerTag, tag }) =>
    toSearchKey(`${name} ${gamerTag} ${tag}`).includes(queryKey),
  );
}
