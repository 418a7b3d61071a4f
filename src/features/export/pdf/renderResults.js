import { formatDuration } from '../../../domain/lapTime';
import { formatPointsScheme } from '../../../domain/pointsScheme';
import { RESULT_COLUMNS } from '../../../domain/resultColumns';
import { hasFastestLap, hasRecordedValues, summarizeResults } from '../../../domain/results';
import {
  FINISH_STATUSES,
  getAppliedPenaltyMs,
  getAppliedPenaltyReason,
  RANKING_METHODS,
} from '../../../domain/standingLabels';
import { formatNameList } from '../../../domain/text';
import { formatTags, listMarks } from '../../results/resultLabels';
import { html } from './html';
import { renderColorBar, renderSection, renderTable } from './reportParts';

const { laps, bestLap, totalTime, score, gap, points } = RESULT_COLUMNS;
const LAYOUTS_BY_RANKING_METHOD = {
  totalTime: { columns: [laps, bestLap, totalTime, gap], rankingColumn: totalTime },
  bestLap: { columns: [laps, totalTime, bestLap, gap], rankingColumn: bestLap },
  totalScore: { columns: [score, gap], rankingColumn: score },
};

function renderPosition({ position, medal }) {
  return medal
    ? html`<b class="medal ${medal}" title="${medal} medal">${position}</b>`
    : html`<b class="muted">${position}</b>`;
}

function renderEntrant(row, rankingMethod) {
  const marks = listMarks(row, rankingMethod).map(
    ({ text, color }) => html` <b class="mark ${color}">${text}</b>`,
  );
  const reason = getAppliedPenaltyReason(row, rankingMethod);
  return [
    renderColorBar(row.color),
    html`<b>${row.name}</b> <small class="muted">${formatTags(row)}</small>`,
    marks,
    reason && html`<small class="reason">${reason}</small>`,
  ];
}

function listValueColumns(summary) {
  const { columns, rankingColumn } = LAYOUTS_BY_RANKING_METHOD[summary.rankingMethod];
  return columns.map(column => ({
    title: column.title,
    className: column === rankingColumn ? 'number ranking' : 'number',
    renderCell(row) {
      const text = column.formatValue(row, summary);
      const isFastestLap = column === bestLap && hasFastestLap(row, summary);
      return isFastestLap ? html`<b class="best-lap fastestLap">${text}</b>` : text;
    },
  }));
}

function listFootnotes({ event, rows }, { fastestLapMs, fastestLapNames, hasPoints }) {
  const statuses = [...new Set(rows.map(row => FINISH_STATUSES[row.finishStatus]))];
  return [
    fastestLapMs !== null &&
      `Fastest lap: ${formatDuration(fastestLapMs)} by ${formatNameList(fastestLapNames)}.`,
    rows.some(row => getAppliedPenaltyMs(row, event.rankingMethod) > 0) &&
      'Totals include penalties.',
    ...statuses.map(({ code, label }) => code && `${code}: ${label.toLowerCase()}.`),
    hasPoints &&
      event.pointsScheme.length > 0 &&
      `Points by position: ${formatPointsScheme(event.pointsScheme)}.`,
  ].filter(Boolean);
}

export function renderResults(report) {
  const { event, rows } = report;
  if (rows.length === 0) {
    return null;
  }
  const summary = summarizeResults(rows, event.rankingMethod);
  const columns = [
    { title: 'Pos', className: 'position', renderCell: renderPosition },
    { title: 'Entrant', renderCell: row => renderEntrant(row, event.rankingMethod) },
    ...(hasRecordedValues(rows) ? listValueColumns(summary) : []),
    summary.hasPoints && {
      title: points.shortTitle,
      className: 'number points',
      renderCell: points.formatValue,
    },
  ].filter(Boolean);
  const footnotes = listFootnotes(report, summary).map(text => html`<span>${text}</span>`);
  return renderSection({
    title: 'Results',
    note: summary.isManualOrder
      ? 'Order set by the organizer.'
      : RANKING_METHODS[event.rankingMethod].description,
    content: [renderTable(columns, rows), html`<p class="footnotes muted">${footnotes}</p>`],
  });
}
