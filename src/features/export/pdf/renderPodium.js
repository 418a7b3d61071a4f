import { CROWN_PATH } from '../../../components/Logo';
import { listPodiumRows } from '../../../domain/results';
import { formatRankingValue } from '../../../domain/standingLabels';
import { hasRankingValue } from '../../../domain/standings';
import { formatCount } from '../../../domain/text';
import { getInitials } from '../../../utils/getInitials';
import { html } from './html';

const CROWN = html`<svg class="crown" viewBox="8 9 32 20" aria-hidden="true">
  <path d="${CROWN_PATH}" />
</svg>`;

function formatAchievement(row, rankingMethod) {
  const pointsText = formatCount(row.points, 'pt');
  if (!hasRankingValue(row, rankingMethod)) {
    return pointsText;
  }
  const prefix = rankingMethod === 'totalScore' ? 'Score ' : '';
  return `${prefix}${formatRankingValue(row, rankingMethod)} · ${pointsText}`;
}

function renderColumn(row, { entrantType, rankingMethod }) {
  const avatarText = entrantType === 'team' && row.tag ? row.tag : getInitials(row.name);
  return html`<div class="${row.medal}">
    ${row.medal === 'gold' && CROWN}
    <b class="avatar ${entrantType}" style="background: ${row.color}">${avatarText}</b>
    <h3>${row.name}</h3>
    <div class="step"><b>${row.position}</b>${formatAchievement(row, rankingMethod)}</div>
  </div>`;
}

export function renderPodium({ event, rows }) {
  const medalRows = listPodiumRows(rows);
  return (
    medalRows.length > 0 &&
    html`<div class="podium">${medalRows.map(row => renderColumn(row, event))}</div>`
  );
}
