import { formatEventFormat } from '../../../domain/eventLabels';
import { RANKING_METHODS } from '../../../domain/standingLabels';
import { getCoverGradient } from '../../../theme/coverGradients';
import { formatEntrantCount, getResultsTitle } from '../../results/resultLabels';
import { html } from './html';
import { LOGO } from './reportParts';

const UNFINISHED_NOTICE =
  'Positions and points can still change. Medals are awarded at the finish.';
const CANCELLED_NOTICE = 'This event was cancelled, so no medals or points were awarded.';

export function renderCover({ event, startsAtText }) {
  const [darkColor, brightColor] = getCoverGradient(event.categoryId);
  const style = `background: linear-gradient(100deg, ${darkColor}, ${brightColor})`;
  return html`<header style="${style}">
    <div class="brand">
      <b>${LOGO} Lapcrown</b>
      <span class="label status">${getResultsTitle(event)}</span>
    </div>
    <h1>${event.name}</h1>
    <p>${startsAtText}${event.visibility === 'private' && ' · Private event'}</p>
  </header>`;
}

function renderFact({ label, text }) {
  return html`<div>
    <dt class="label muted">${label}</dt>
    <dd>${text}</dd>
  </div>`;
}

function renderProvisionalNotice({ status }) {
  const notice = status === 'cancelled' ? CANCELLED_NOTICE : UNFINISHED_NOTICE;
  return html`<p class="notice warning"><b>Provisional.</b> ${notice}</p>`;
}

export function renderSummary({ event, categoryName, modeName, customValues, rows }) {
  const facts = [
    { label: 'Category and mode', text: `${categoryName} · ${modeName}` },
    { label: 'Format', text: formatEventFormat(event) },
    { label: 'Ranked by', text: RANKING_METHODS[event.rankingMethod].label },
    { label: 'Competing', text: formatEntrantCount(event, rows.length) },
    event.maxParticipants !== null && { label: 'Player limit', text: event.maxParticipants },
    ...customValues,
  ].filter(Boolean);
  return [
    html`<dl>${facts.map(renderFact)}</dl>`,
    event.notes !== '' && html`<p class="notes">${event.notes}</p>`,
    event.status !== 'finished' && renderProvisionalNotice(event),
  ];
}
