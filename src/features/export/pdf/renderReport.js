import { getResultsTitle } from '../../results/resultLabels';
import { html } from './html';
import { renderPodium } from './renderPodium';
import { renderRecordedValues } from './renderRecordedValues';
import { renderResults } from './renderResults';
import { renderRoster, renderTeams } from './renderRoster';
import { renderCover, renderSummary } from './renderSummary';
import { LOGO } from './reportParts';
import { renderPageStyles } from './styles/pageStyles';
import { SUMMARY_STYLES } from './styles/summaryStyles';
import { TABLE_STYLES } from './styles/tableStyles';

/** Returns the self-contained HTML document of `report`, the result of getReportData. */
export function renderReport(report) {
  const resultsTitle = getResultsTitle(report.event);
  const title = `${report.event.name} · ${resultsTitle}`;
  const sections = [
    renderCover(report),
    renderSummary(report),
    renderPodium(report),
    renderResults(report),
    renderTeams(report),
    renderRoster(report),
    renderRecordedValues(report),
  ];
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${[renderPageStyles(title), SUMMARY_STYLES, TABLE_STYLES]}
      </head>
      <body>
        ${sections}
        <footer>
          ${LOGO} <b>Made with Lapcrown</b> · ${resultsTitle} · Exported ${report.exportedAtText}
        </footer>
      </body>
    </html>`.text;
}
