import { formatDuration } from '../../../domain/lapTime';
import { formatPointsScheme } from '../../../domain/pointsScheme';
import {
  FINISH_STATUSES,
  formatGap,
  formatOptionalDuration,
  formatScore,
  formatTotalTime,
  getAppliedPenaltyMs,
  RANKING_METHODS,
} from '../../../domain/standingLabels';
import { hasManualOrder } from '../../../domain/standings';
import { formatInteger, formatNameList } from '../../../domain/text';
import { formatTags, listMarks } from '../../results/resultLabels';
import { hasFastestLap } from '../../results/table/columns';
import { html } from './html';
import { renderColorBar, renderSection, renderTable } from './reportParts';

function renderPosition({ position, medal }) {
  return medal
    ? html`<b class="medal ${medal}" title="${medal} medal">${position}</b>`
    : html`<b class="muted">${position}</b>`;
}

function renderEntrant(row, rankingMethod) {
  const marks = listMarks(row, rankingMethod).map(
    ({ text, color }) => html` <b class="mark ${color}">${text}</b>`,
  );
  const hasReason = getAppliedPenaltyMs(row, rankingMethod) > 0 && row.penaltyReason !== '';
  return [
    renderColorBar(row.color),
    html`<b>${row.name}</b> <small class="muted">${formatTags(row)}</small>`,
    marks,
    hasReason && html`<small class="reason">${row.penaltyReason}</small>`,
  ];
}

function listValueColumns({ event: { rankingMethod }, rows, fastestLapMs }) {
  const createColumn = (title, renderCell) => ({ title, className: 'number', renderCell });
  const laps = createColumn('Laps', row => formatInteger(row.lapCount));
  const total = createColumn('Total', row => formatTotalTime(row, rankingMethod));
  const score = createColumn('Score', row => formatScore(row.totalScore));
  const gap = createColumn('Gap', row => row !== rows[0] && formatGap(row, rows[0], rankingMethod));
  const bestLap = createColumn('Best lap', row =>
    hasFastestLap(row, { fastestLapMs })
      ? html`<b class="best-lap fastestLap">${formatDuration(row.bestLapMs)}</b>`
      : formatOptionalDuration(row.bestLapMs),
  );
  const markAsRanking = column => ({ ...column, className: 'number ranking' });
  return {
    totalTime: [laps, bestLap, markAsRanking(total), gap],
    bestLap: [laps, total, markAsRanking(bestLap), gap],
    totalScore: [markAsRanking(score), gap],
  }[rankingMethod];
}

function listFootnotes({ event, rows, fastestLapMs }) {
  const fastestNames = rows
    .filter(row => hasFastestLap(row, { fastestLapMs }))
    .map(row => row.name);
  const statuses = [...new Set(rows.map(row => FINISH_STATUSES[row.finishStatus]))];
  return [
    fastestLapMs !== null &&
      `Fastest lap: ${formatDuration(fastestLapMs)} by ${formatNameList(fastestNames)}.`,
    rows.some(row => getAppliedPenaltyMs(row, event.rankingMethod) > 0) &&
      'Totals include penalties.',
    ...statuses.map(({ code, label }) => code && `${code}: ${label.toLowerCase()}.`),
    event.pointsScheme.length > 0 &&
      `Points by position: ${formatPointsScheme(event.pointsScheme)}.`,
  ].filter(Boolean);
}

export function renderResults(report) {
  const { event, rows } = report;
  if (rows.length === 0) {
    return null;
  }
  const hasRecordedValues = rows.some(row => row.lapCount > 0 || row.totalScore !== null);
  const columns = [
    { title: 'Pos', className: 'position', renderCell: renderPosition },
    { title: 'Entrant', renderCell: row => renderEntrant(row, event.rankingMethod) },
    ...(hasRecordedValues ? listValueColumns(report) : []),
    { title: 'Pts', className: 'number points', renderCell: row => row.points },
  ];
  const footnotes = listFootnotes(report).map(text => html`<span>${text}</span>`);
  return renderSection({
    title: 'Results',
    note: hasManualOrder(rows)
      ? 'Order set by the organizer.'
      : RANKING_METHODS[event.rankingMethod].description,
    content: [renderTable(columns, rows), html`<p class="footnotes muted">${footnotes}</p>`],
  });
}
