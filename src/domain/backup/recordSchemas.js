import isPlainObject from 'lodash/isPlainObject';
import {
  MAX_CATALOG_NAME_LENGTH,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_ENTRANTS,
  MAX_EVENT_NAME_LENGTH,
  MAX_GAMER_TAG_LENGTH,
  MAX_LAP_MS,
  MAX_LAPS,
  MAX_NOTES_LENGTH,
  MAX_PENALTY_MS,
  MAX_PENALTY_REASON_LENGTH,
  MAX_POINTS,
  MAX_ROUNDS,
  MAX_SCORE,
  MAX_TEAM_NAME_LENGTH,
  MAX_TEAM_TAG_LENGTH,
  MIN_ENTRANTS,
} from '../limits';
import { FINISH_STATUSES, RANKING_METHODS } from '../standingLabels';
import { MEDALS } from '../standings';
import {
  allowArrayOf,
  allowInteger,
  allowName,
  allowNullOr,
  allowOneOf,
  allowText,
  isBoolean,
  isColor,
  isId,
  isString,
  isTimestamp,
} from './predicates';

// A record schema has:
// - `noun`: what a refusal calls the record, and `nameField`, whose value it quotes;
// - `fields`: `[label, isValid]` by field name, where `label` is the organizer's word for the field;
// - `lists`: the schema of each array of child records, by field name.

const ID_FIELD = ['identifier', isId];
const CATALOG_NAME_FIELD = ['name', allowName(MAX_CATALOG_NAME_LENGTH)];
const COLOR_FIELD = ['colour', isColor];
const GAMER_TAG_FIELD = ['gamer tag', allowText(MAX_GAMER_TAG_LENGTH)];
const TEAM_TAG_FIELD = ['team tag', allowText(MAX_TEAM_TAG_LENGTH)];

function createCatalogSchema(noun, fields) {
  return { noun, nameField: 'name', fields: { id: ID_FIELD, name: CATALOG_NAME_FIELD, ...fields } };
}

function isStringMap(value) {
  return isPlainObject(value) && Object.values(value).every(isString);
}

const CUSTOM_FIELD_SCHEMA = {
  noun: 'custom field',
  nameField: 'label',
  fields: {
    id: ID_FIELD,
    label: CATALOG_NAME_FIELD,
    type: ['type', allowOneOf(['text', 'number', 'bool'])],
    categoryId: ['category', allowNullOr(isId)],
  },
};

const PARTICIPANT_SCHEMA = {
  noun: 'participant',
  nameField: 'displayName',
  fields: {
    id: ID_FIELD,
    displayName: ['name', allowName(MAX_DISPLAY_NAME_LENGTH)],
    gamerTag: GAMER_TAG_FIELD,
    contactNote: ['contact note', isString],
  },
};

const TEAM_SCHEMA = {
  noun: 'team',
  nameField: 'name',
  fields: {
    id: ID_FIELD,
    name: ['name', allowName(MAX_TEAM_NAME_LENGTH)],
    color: COLOR_FIELD,
    tag: TEAM_TAG_FIELD,
  },
  lists: {
    members: {
      noun: 'member',
      fields: { participantId: ['participant', isId], roleId: ['role', isId] },
    },
  },
};

const ROSTER_MEMBER_SCHEMA = {
  noun: 'roster entry',
  fields: {
    participantId: ['participant', isId],
    roleIds: ['role', roleIds => allowArrayOf(isId)(roleIds) && roleIds.length > 0],
    teamId: ['team', allowNullOr(isId)],
    inviteStatus: ['invite status', allowOneOf(['none', 'invited', 'confirmed'])],
  },
};

const ENTRANT_SCHEMA = {
  noun: 'entrant',
  nameField: 'name',
  fields: {
    id: ['identifier', isString],
    participantId: ['participant', allowNullOr(isId)],
    teamId: ['team', allowNullOr(isId)],
    name: ['name', allowName(Math.max(MAX_DISPLAY_NAME_LENGTH, MAX_TEAM_NAME_LENGTH))],
    gamerTag: GAMER_TAG_FIELD,
    tag: TEAM_TAG_FIELD,
    color: COLOR_FIELD,
    finishStatus: ['status', allowOneOf(Object.keys(FINISH_STATUSES))],
    penaltyMs: ['penalty', allowInteger(0, MAX_PENALTY_MS)],
    penaltyReason: ['penalty reason', allowText(MAX_PENALTY_REASON_LENGTH)],
    tieBreakIndex: ['tie-break', allowNullOr(allowInteger(0))],
    manualPosition: ['position', allowNullOr(allowInteger(1))],
    lapTimes: ['lap time', allowArrayOf(allowArrayOf(allowInteger(-MAX_LAP_MS, MAX_LAP_MS)))],
    scores: ['score', allowArrayOf(allowNullOr(allowInteger(-MAX_SCORE, MAX_SCORE)))],
  },
};

const RESULT_SCHEMA = {
  noun: 'result',
  fields: {
    entrantId: ['entrant', isString],
    position: ['position', allowInteger(1)],
    totalMs: ['total time', allowNullOr(allowInteger(1))],
    bestLapMs: ['best lap', allowNullOr(allowInteger(1))],
    points: ['number of points', allowInteger(0, MAX_POINTS)],
    medal: ['medal', allowNullOr(allowOneOf(MEDALS))],
  },
};

const EVENT_SCHEMA = {
  noun: 'event',
  nameField: 'name',
  fields: {
    id: ID_FIELD,
    name: ['name', allowName(MAX_EVENT_NAME_LENGTH)],
    categoryId: ['category', isId],
    modeId: ['mode', isId],
    rounds: ['number of rounds', allowInteger(1, MAX_ROUNDS)],
    laps: ['number of laps', allowInteger(0, MAX_LAPS)],
    rankingMethod: ['ranking', allowOneOf(Object.keys(RANKING_METHODS))],
    startsAt: ['date', isTimestamp],
    maxParticipants: ['participant limit', allowNullOr(allowInteger(MIN_ENTRANTS, MAX_ENTRANTS))],
    visibility: ['visibility', allowOneOf(['private', 'public'])],
    status: ['status', allowOneOf(['draft', 'ready', 'live', 'finished', 'cancelled'])],
    entrantType: ['choice of who competes', allowOneOf(['participant', 'team'])],
    notes: ['note', allowText(MAX_NOTES_LENGTH)],
    customValues: ['custom field value', isStringMap],
    currentRound: ['current round', allowInteger(1, MAX_ROUNDS)],
    pointsScheme: ['points scheme', allowArrayOf(allowInteger(0, MAX_POINTS), MAX_ENTRANTS)],
    createdAt: ['creation date', isTimestamp],
    updatedAt: ['date of its last change', isTimestamp],
    teamIds: ['team', allowArrayOf(isId)],
  },
  lists: { roster: ROSTER_MEMBER_SCHEMA, entrants: ENTRANT_SCHEMA, results: RESULT_SCHEMA },
};

export const COLLECTION_SCHEMAS = {
  categories: createCatalogSchema('category', { icon: ['icon', isId] }),
  modes: createCatalogSchema('mode', { usesLaps: ['laps setting', isBoolean] }),
  roles: createCatalogSchema('role', { scope: ['type', allowOneOf(['event', 'team'])] }),
  customFields: CUSTOM_FIELD_SCHEMA,
  participants: PARTICIPANT_SCHEMA,
  teams: TEAM_SCHEMA,
  events: EVENT_SCHEMA,
};
