import { listCustomValues } from '../../../domain/customFields';
import { formatZonedDateTime } from '../../../utils/dateFormats';
import {
  selectCategory,
  selectCustomFields,
  selectMode,
  selectRolesById,
} from '../../catalog/catalogSlice';
import { selectDirectory, selectEvent } from '../../events/eventsSlice';
import { selectTimeFormat } from '../../settings/settingsSlice';
import { selectFastestLapMs, selectResultRows } from '../../timing/standingsSelectors';

/** Copies only the participant fields that may be printed, which excludes the contact note. */
function listRoster(event, { participants, teams }, rolesById) {
  return event.roster.map(({ participantId, roleIds, teamId }) => {
    const { displayName, gamerTag } = participants[participantId];
    const team = teams[teamId];
    const membership = team?.members.find(member => member.participantId === participantId);
    return {
      displayName,
      gamerTag,
      roleNames: roleIds.map(roleId => rolesById[roleId].name),
      team,
      teamRoleName: rolesById[membership?.roleId]?.name,
    };
  });
}

/** Returns everything that the report prints. The event's lap times must be loaded. */
export function getReportData(state, eventId, now) {
  const event = selectEvent(state, eventId);
  const directory = selectDirectory(state);
  const timeFormat = selectTimeFormat(state);
  return {
    event,
    categoryName: selectCategory(state, event.categoryId).name,
    modeName: selectMode(state, event.modeId).name,
    customValues: listCustomValues(event, selectCustomFields(state)),
    startsAtText: formatZonedDateTime(event.startsAt, timeFormat),
    exportedAtText: formatZonedDateTime(now, timeFormat),
    rows: selectResultRows(state, eventId),
    fastestLapMs: selectFastestLapMs(state, eventId),
    roster: listRoster(event, directory, selectRolesById(state)),
    teams: event.teamIds.map(teamId => directory.teams[teamId]),
  };
}
