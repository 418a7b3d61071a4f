import unescape from 'lodash/unescape';
import { exportPdf } from '../src/features/export/pdf/exportPdf';
import { EVENT_ID } from './builders';
import { createTestStore } from './createTestStore';

/** Returns the text that `markup` displays, with one space in place of each run of tags. */
function toDisplayedText(markup) {
  const text = markup.replace(/<head>.*<\/head>/s, '').replace(/<[^>]*>/g, ' ');
  return unescape(text.replace(/\s+/g, ' ').trim());
}

function listElements(markup, tagPattern) {
  return markup.match(new RegExp(`<(${tagPattern})\\b.*?</\\1\\s*>`, 'gs')) ?? [];
}

/** Exports the report of EVENT_ID. Resolves `{ markup, text, tables }`; a table is rows of text. */
export async function renderTestReport(collections, settings) {
  const { store, services } = await createTestStore({ collections, settings });
  await store.dispatch(exportPdf(EVENT_ID));
  const [{ html: markup }] = services.pdf.createPdf.mock.lastCall;
  const tables = listElements(markup, 'table').map(table =>
    listElements(table, 'tr').map(row => listElements(row, 'td|th').map(toDisplayedText)),
  );
  return { markup, text: toDisplayedText(markup), tables };
}
