import { toSearchKey } from '../text';

// Each field lists the header keys that name it. Where a sheet has several, the first one wins.
const NAME_HEADERS = {
  fullName: [
    'displayname',
    'fullname',
    'entrantname',
    'playername',
    'drivername',
    'participantname',
    'competitorname',
    'racername',
    'ridername',
    'pilotname',
  ],
  // The whole name, or the given name if the sheet also has a lastName column.
  name: [
    'firstname',
    'givenname',
    'forename',
    'name',
    'names',
    'entrant',
    'entrants',
    'player',
    'players',
    'driver',
    'drivers',
    'participant',
    'participants',
    'competitor',
    'racer',
    'rider',
    'pilot',
  ],
  lastName: ['lastname', 'surname', 'familyname'],
};

export const NAME_FIELDS = Object.keys(NAME_HEADERS);

export const IDENTITY_HEADERS = {
  ...NAME_HEADERS,
  gamerTag: [
    'shortgamertag',
    'gamertag',
    'nickname',
    'ingamename',
    'ign',
    'handle',
    'username',
    'challongeusername',
    'alias',
    'tag',
  ],
  teamName: ['teamname', 'team', 'clan', 'squad', 'club'],
};

// A bracketed remark, such as "(optional)". A unit other than seconds is kept: it changes the values.
const REMARK_PATTERN =
  /[([](?!(?:ms|msec|millis|milliseconds|min|mins|minutes)[)\]])[^()[\]]*[)\]]/g;

// The wording of a form's question: "What is your name?", "Which team are you on?".
const QUESTION_PATTERN =
  /^(?:what is |what['’]s |(?:please )?enter )?your |^(?:which|what) | are you (?:on|in)\b/g;

/** Reduces a header cell to lower-case letters and digits: " LAP_TIME (s)" becomes "laptime". */
export function toHeaderKey(cell) {
  return toSearchKey(cell)
    .replace(REMARK_PATTERN, '')
    .replace(QUESTION_PATTERN, '')
    .replace(/[^a-z0-9]/g, '');
}

/** Returns `findColumns(cells)`, which maps each field that a header row names to its index. */
export function createColumnFinder(headerKeysByField) {
  const candidatesByKey = new Map(
    Object.entries(headerKeysByField).flatMap(([field, keys]) =>
      keys.map((key, rank) => [key, { field, rank }]),
    ),
  );
  return function findColumns(cells) {
    const columns = {};
    const ranksByField = {};
    cells.forEach((cell, index) => {
      const candidate = candidatesByKey.get(toHeaderKey(cell));
      if (candidate && candidate.rank < (ranksByField[candidate.field] ?? Infinity)) {
        columns[candidate.field] = index;
        ranksByField[candidate.field] = candidate.rank;
      }
    });
    return columns;
  };
}

export function hasAnyColumn(columns, fields) {
  return fields.some(field => field in columns);
}
