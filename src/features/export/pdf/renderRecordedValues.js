import chunk from 'lodash/chunk';
import keyBy from 'lodash/keyBy';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import upperFirst from 'lodash/upperFirst';
import { usesLaps } from '../../../domain/event';
import { listRoundLaps } from '../../../domain/lapEdits';
import { getLapHighlight, LAP_HIGHLIGHT_LABELS } from '../../../domain/lapHighlight';
import { formatDuration } from '../../../domain/lapTime';
import { formatScore, NO_VALUE } from '../../../domain/standingLabels';
import { html } from './html';
import { renderSection } from './reportParts';

// A block of this size fits one A4 page on both platforms, so each page has its own header.
const COLUMNS_PER_BLOCK = 8;
const ROWS_PER_BLOCK = 45;

const EMPTY_CELL = html`<td>${NO_VALUE}</td>`;
const LEGEND = Object.entries(LAP_HIGHLIGHT_LABELS).map(
  ([highlight, label]) => html` <span class="mark ${highlight}">${upperFirst(label)}</span>`,
);

// A grid is `{ title, columnNoun, totalTitle, entries, renderCell(value, row) }`. An entry is one
// result row's `{ row, valuesByColumn, lastColumn, totalText }`. Columns are numbered from 1.

function renderBlock(grid, { columns, entries, hasTotal }) {
  const headerCells = [
    html`<th class="entrant">${grid.title}</th>`,
    columns.map(column => html`<th>${grid.columnNoun} ${column}</th>`),
    hasTotal && html`<th class="total">${grid.totalTitle}</th>`,
  ];
  const rows = entries.map(({ row, valuesByColumn, totalText }) => {
    const cells = [
      html`<td class="entrant"><span>${row.position}</span>${row.name}</td>`,
      columns.map(column =>
        valuesByColumn[column] ? grid.renderCell(valuesByColumn[column], row) : EMPTY_CELL,
      ),
      hasTotal && html`<td class="total">${totalText}</td>`,
    ];
    return html`<tr>
      ${cells}
    </tr>`;
  });
  return html`<div class="block">
    <table>
      <thead>
        <tr>
          ${headerCells}
        </tr>
      </thead>
      <tbody>
        ${rows}
      </tbody>
    </table>
  </div>`;
}

/** Splits columns 1 to `lastColumn` into groups of similar size: 10 into 5 and 5, not 8 and 2. */
function groupColumns(lastColumn) {
  const groupCount = Math.ceil(lastColumn / COLUMNS_PER_BLOCK);
  return chunk(range(1, lastColumn + 1), Math.ceil(lastColumn / groupCount));
}

/** Splits `grid` into blocks. A block omits the entrants who have no value in its columns. */
function renderGrid(grid) {
  const lastColumn = Math.max(0, ...grid.entries.map(entry => entry.lastColumn));
  return groupColumns(lastColumn).flatMap(columns => {
    const filledEntries = grid.entries.filter(entry =>
      columns.some(column => entry.valuesByColumn[column]),
    );
    return chunk(filledEntries, ROWS_PER_BLOCK).map(entries =>
      renderBlock(grid, { columns, entries, hasTotal: columns.includes(lastColumn) }),
    );
  });
}

function createLapGrid({ event, rows, fastestLapMs }, round) {
  function renderCell(lapTime, row) {
    const highlight = getLapHighlight(lapTime, row, fastestLapMs);
    const text = formatDuration(lapTime.ms);
    return highlight ? html`<td class="${highlight}">${text}</td>` : html`<td>${text}</td>`;
  }

  const entries = rows.map(row => {
    const lapTimes = listRoundLaps(row.lapTimes, round);
    return {
      row,
      valuesByColumn: keyBy(lapTimes, 'lap'),
      lastColumn: lapTimes.at(-1)?.lap ?? 0,
      totalText: formatDuration(sumBy(lapTimes, 'ms')),
    };
  });
  const title = event.rounds > 1 ? `Round ${round}` : 'Entrant';
  return { title, columnNoun: 'Lap', totalTitle: 'Sum of laps', entries, renderCell };
}

function createScoreGrid({ rows }) {
  return {
    title: 'Entrant',
    columnNoun: 'Round',
    totalTitle: 'Total',
    entries: rows.map(row => ({
      row,
      valuesByColumn: keyBy(row.scores, 'round'),
      lastColumn: row.scores.at(-1)?.round ?? 0,
      totalText: formatScore(row.totalScore),
    })),
    renderCell: ({ score }) => html`<td>${formatScore(score)}</td>`,
  };
}

/** Renders the lap table of each round, or the score table. Nothing recorded renders nothing. */
export function renderRecordedValues(report) {
  const { event } = report;
  const grids = usesLaps(event)
    ? range(1, event.rounds + 1).map(round => createLapGrid(report, round))
    : [createScoreGrid(report)];
  const heading = usesLaps(event) ? { title: 'Lap times', note: LEGEND } : { title: 'Scores' };
  const blocks = grids.flatMap(renderGrid);
  return blocks.length > 0 && renderSection({ ...heading, content: blocks });
}
