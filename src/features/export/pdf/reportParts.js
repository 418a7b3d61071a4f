import chunk from 'lodash/chunk';
import { CHECKERS_PATH, CROWN_PATH } from '../../../components/Logo';
import { lightColors } from '../../../theme/tokens';
import { html } from './html';

// Fewer rows than any page holds.
const ROWS_PER_FALLBACK_HEADER = 25;

export const LOGO = html`<svg class="logo" viewBox="0 0 48 48" aria-hidden="true">
  <rect width="48" height="48" rx="13" fill="${lightColors.accent}" />
  <path d="${CROWN_PATH}" />
  <path d="${CHECKERS_PATH}" />
</svg>`;

export function renderSection({ title, note, content }) {
  return html`<section>
    <div class="heading">
      <h2>${title}</h2>
      <span class="muted">${note}</span>
    </div>
    ${content}
  </section>`;
}

export function renderColorBar(color) {
  return html`<i class="bar" style="background: ${color}"></i>`;
}

/**
 * Renders a table of any length. A column is `{ title, className, renderCell(item) }`.
 * WebKit does not repeat `thead` on each printed page, so iOS shows the fallback headers instead.
 */
export function renderTable(columns, items) {
  const headerCells = columns.map(
    ({ title, className }) => html`<th class="${className}">${title}</th>`,
  );
  const fallbackHeader = html`<tr class="fallback-header">
    ${headerCells}
  </tr>`;
  const rows = items.map(item => {
    const cells = columns.map(
      ({ className, renderCell }) => html`<td class="${className}">${renderCell(item)}</td>`,
    );
    return html`<tr>
      ${cells}
    </tr>`;
  });
  const body = chunk(rows, ROWS_PER_FALLBACK_HEADER).map((rowGroup, index) => [
    index > 0 && fallbackHeader,
    rowGroup,
  ]);
  return html`<table class="list">
    <thead>
      <tr>
        ${headerCells}
      </tr>
    </thead>
    <tbody>
      ${body}
    </tbody>
  </table>`;
}
