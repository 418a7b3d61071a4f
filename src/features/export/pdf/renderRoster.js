import groupBy from 'lodash/groupBy';
import { formatCount } from '../../../domain/text';
import { html } from './html';
import { renderColorBar, renderSection, renderTable } from './reportParts';

const NAME_COLUMN = {
  title: 'Name',
  className: 'name',
  renderCell: member => html`<b>${member.displayName}</b>`,
};
const GAMER_TAG_COLUMN = { title: 'Gamer tag', renderCell: member => member.gamerTag };
const ROLES_COLUMN = { title: 'Roles', renderCell: member => member.roleNames.join(', ') };
const TEAM_COLUMN = {
  title: 'Team',
  renderCell: ({ team }) => team && [renderColorBar(team.color), team.name],
};

export function renderRoster({ roster }) {
  if (roster.length === 0) {
    return null;
  }
  const columns = [
    NAME_COLUMN,
    roster.some(member => member.gamerTag) && GAMER_TAG_COLUMN,
    ROLES_COLUMN,
    roster.some(member => member.team) && TEAM_COLUMN,
  ].filter(Boolean);
  return renderSection({
    title: 'Roster',
    note: formatCount(roster.length, 'participant'),
    content: renderTable(columns, roster),
  });
}

function renderTeamMember({ displayName, teamRoleName }) {
  return html`<p>${displayName} <small class="muted">${teamRoleName}</small></p>`;
}

function renderTeamCard(team, members = []) {
  return html`<div class="team-card" style="border-top-color: ${team.color}">
    <h3>${team.name} <small class="muted">${team.tag}</small></h3>
    ${members.length > 0 ? members.map(renderTeamMember) : html`<p class="muted">No players</p>`}
  </div>`;
}

/** Renders each linked team with the roster members who are assigned to it in this event. */
export function renderTeams({ teams, roster }) {
  if (teams.length === 0) {
    return null;
  }
  const membersByTeamId = groupBy(roster, 'team.id');
  const cards = teams.map(team => renderTeamCard(team, membersByTeamId[team.id]));
  return renderSection({
    title: 'Teams',
    note: formatCount(teams.length, 'team'),
    content: html`<div class="team-cards">${cards}</div>`,
  });
}
