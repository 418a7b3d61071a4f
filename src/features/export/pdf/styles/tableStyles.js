import { lightColors } from '../../../../theme/tokens';
import { html } from '../html';

// Each lap highlight differs in more than colour, so that it survives a black-and-white printer.
// Only iOS supports -webkit-touch-callout.
export const TABLE_STYLES = html`<style>
  table {
    width: 100%;
    border-spacing: 0;
  }
  tr {
    break-inside: avoid;
  }
  th {
    height: 22px;
    color: ${lightColors.textMuted};
    background: ${lightColors.surfaceRaised};
    white-space: nowrap;
  }
  th:first-child {
    border-radius: 6px 0 0 6px;
  }
  th:last-child {
    border-radius: 0 6px 6px 0;
  }
  td {
    border-bottom: 1px solid ${lightColors.border};
  }
  .list th,
  .list td {
    padding: 2px 9px;
    text-align: left;
  }
  .list td {
    height: 25px;
  }
  .list .position {
    width: 42px;
    text-align: center;
  }
  .list .name {
    width: 36%;
  }
  .list .number {
    width: 1%;
    padding-left: 16px;
    text-align: right;
    white-space: nowrap;
    font-variant-numeric: tabular-nums;
  }
  td.ranking,
  td.total,
  td.points {
    font-weight: 700;
  }
  td.points {
    font-size: 14px;
  }
  .fallback-header {
    display: none;
  }
  @supports (-webkit-touch-callout: none) {
    .fallback-header {
      display: table-row;
    }
  }
  .medal {
    display: block;
    width: 20px;
    margin: 0 auto;
    border-radius: 50%;
    line-height: 20px;
    background: linear-gradient(135deg, var(--medal-light), var(--medal-dark));
  }
  .bar {
    float: left;
    width: 3px;
    height: 13px;
    margin: 1px 7px 0 0;
    border-radius: 2px;
  }
  .reason {
    display: block;
    margin-left: 10px;
    color: ${lightColors.warning};
  }
  .best-lap {
    margin-right: -4px;
    padding: 1px 4px;
    border-radius: 4px;
  }
  .footnotes {
    padding: 6px 9px 0;
    font-size: 9.5px;
    break-before: avoid;
  }
  .footnotes span {
    display: inline-block;
    margin-right: 8px;
  }
  .block {
    margin-bottom: 14px;
    break-inside: avoid;
  }
  .block table {
    table-layout: fixed;
    font-size: 10px;
    text-align: center;
    white-space: nowrap;
    font-variant-numeric: tabular-nums;
  }
  .block td {
    height: 18px;
  }
  .block .entrant {
    width: 22%;
    overflow: hidden;
    padding-left: 9px;
    font-weight: 700;
    text-align: left;
    text-overflow: ellipsis;
    color: ${lightColors.text};
    font-variant-numeric: normal;
  }
  .entrant span {
    display: inline-block;
    width: 22px;
    color: ${lightColors.textMuted};
  }
  .block .total {
    width: 12%;
    padding-right: 9px;
    text-align: right;
  }
  .fastestLap {
    font-weight: 700;
    color: ${lightColors.surface};
    background: ${lightColors.fastestLap};
  }
  .personalBest {
    font-weight: 700;
    color: ${lightColors.success};
    background: ${lightColors.successTint};
  }
  .invalid {
    color: ${lightColors.error};
    text-decoration: line-through;
  }
</style>`;
