import { getCatalogItemName } from '../../src/domain/catalogSchemas';
import { createTeamDefaults } from '../../src/domain/team';
import { toNameKey } from '../../src/domain/text';
import {
  selectCategories,
  selectCustomFields,
  selectEventRoles,
  selectModes,
  selectTeamRoles,
} from '../../src/features/catalog/catalogSlice';
import { saveCatalogItem } from '../../src/features/catalog/catalogThunks';
import { selectEvents } from '../../src/features/events/eventsSlice';
import { selectParticipants } from '../../src/features/participants/participantsSlice';
import { saveParticipant } from '../../src/features/participants/participantThunks';
import { loadAppData } from '../../src/features/shell/loadAppData';
import { selectTeams } from '../../src/features/teams/teamsSlice';
import { saveTeam } from '../../src/features/teams/teamThunks';
import { createStore } from '../../src/store/createStore';
import { selectToast } from '../../src/store/toastSlice';
import { createSampleEvent } from './createSampleEvent';
import { SAMPLE_CATALOG } from './sampleCatalog';
import { GAMER_TAGS_BY_NAME, SAMPLE_TEAMS } from './sampleDirectory';
import { SAMPLE_RACES } from './sampleRaces';
import { SAMPLE_SCORE_EVENTS } from './sampleScoreEvents';

const SELECTORS_BY_LIST_NAME = {
  categories: selectCategories,
  modes: selectModes,
  eventRoles: selectEventRoles,
  teamRoles: selectTeamRoles,
  customFields: selectCustomFields,
  participants: selectParticipants,
  teams: selectTeams,
  events: selectEvents,
};

function createContext({ dispatch, getState }, now) {
  /** Returns the id of the record named `name`, or undefined. */
  function findId(listName, name) {
    const records = SELECTORS_BY_LIST_NAME[listName](getState());
    return records.find(
      record => toNameKey(record.name ?? record.displayName ?? record.label) === toNameKey(name),
    )?.id;
  }

  /** Resolves a write thunk's value, or rejects with its error toast's message. */
  async function runThunk(thunk) {
    const { isSuccess, value } = await dispatch(thunk);
    if (!isSuccess) {
      throw new Error(`A sample data write failed: ${selectToast(getState()).message}`);
    }
    return value;
  }

  return { findId, runThunk, getState, now };
}

async function createCatalogItems({ findId, runThunk }) {
  for (const [collection, items] of Object.entries(SAMPLE_CATALOG)) {
    for (const fields of items) {
      const listName = collection === 'roles' ? `${fields.scope}Roles` : collection;
      if (!findId(listName, getCatalogItemName(fields))) {
        await runThunk(saveCatalogItem({ collection, fields }));
      }
    }
  }
}

async function createParticipants({ findId, runThunk }) {
  for (const [displayName, gamerTag] of Object.entries(GAMER_TAGS_BY_NAME)) {
    if (!findId('participants', displayName)) {
      await runThunk(saveParticipant({ fields: { displayName, gamerTag } }));
    }
  }
}

async function createTeams({ findId, runThunk, getState }) {
  for (const { name, tag, members: memberNames, roles } of SAMPLE_TEAMS) {
    if (!findId('teams', name)) {
      const { color } = createTeamDefaults(name, selectTeams(getState()));
      const members = memberNames.map(memberName => ({
        participantId: findId('participants', memberName),
        roleId: findId('teamRoles', roles[memberName] ?? 'Member'),
      }));
      await runThunk(saveTeam({ fields: { name, tag, color, members } }));
    }
  }
}

/**
 * Adds the sample records through the app's thunks. A record whose name is already taken is
 * skipped, so nothing that exists is changed and a second call adds nothing.
 */
export async function loadSampleData(services) {
  const store = createStore(services);
  await store.dispatch(loadAppData());
  const context = createContext(store, services.clock.getNow());

  await createCatalogItems(context);
  await createParticipants(context);
  await createTeams(context);
  for (const sample of [...SAMPLE_RACES, ...SAMPLE_SCORE_EVENTS]) {
    if (!context.findId('events', sample.details.name)) {
      await createSampleEvent(sample, context);
    }
  }
}
