import { parseLapTimesCsv } from '../../domain/csv/parseLapTimesCsv';
import { parseRosterCsv } from '../../domain/csv/parseRosterCsv';
import { formatCount } from '../../domain/text';

export const IMPORT_KINDS = {
  roster: {
    title: 'Import roster',
    parseSheet: parseRosterCsv,
    formatItemCount: count => formatCount(count, 'person', 'people'),
    placeholder: 'One name a line, or cells copied from a spreadsheet',
    exampleRows: [
      ['Name', 'Gamer tag', 'Team', 'Role'],
      ['Zoë', 'zoomz', 'Nova', 'Player'],
      ['Ravi', 'ravi_c', 'Apex', 'Host'],
    ],
    exampleNote: 'Only the name is needed. Columns can be in any order, and others are ignored.',
  },
  lapTimes: {
    title: 'Import lap times',
    parseSheet: parseLapTimesCsv,
    formatItemCount: count => formatCount(count, 'lap time'),
    placeholder: 'Cells copied from a spreadsheet, with their header row',
    exampleRows: [
      ['Name', 'Round', 'Lap', 'Time'],
      ['Zoë', '1', '1', '01:07.500'],
      ['Zoë', '1', '2', '66.391'],
    ],
    exampleNote: 'One row per entrant works too: Name, Lap 1, Lap 2 and so on. Round is optional.',
  },
};

/** Counts what `errors` skip: "2 lines", "1 time" or "2 lines and 1 time". */
export function formatSkippedCount(errors) {
  const timeCount = errors.filter(error => error.lap).length;
  const lineCount = errors.length - timeCount;
  return [lineCount && formatCount(lineCount, 'line'), timeCount && formatCount(timeCount, 'time')]
    .filter(Boolean)
    .join(' and ');
}
