import { lightColors } from '../../../../theme/tokens';
import { html } from '../html';

/** The styles of the cover, the summary and the podium. */
export const SUMMARY_STYLES = html`<style>
  header {
    position: relative;
    overflow: hidden;
    padding: 18px 22px 20px;
    border-radius: 16px;
    font-size: 13px;
    color: ${lightColors.onCover};
  }
  header::after {
    content: '';
    position: absolute;
    top: 0;
    left: 62%;
    width: 70px;
    height: 100%;
    border-right: 26px solid;
    border-left: 8px solid;
    padding: 0 10px;
    background: currentColor content-box;
    opacity: 0.07;
    transform: skewX(-20deg) scaleX(2);
  }
  h1 {
    margin-top: 18px;
    font-size: 32px;
    line-height: 1.2;
  }
  .brand {
    display: flex;
    align-items: center;
    justify-content: space-between;
    font-size: 15px;
  }
  .status {
    padding: 5px 10px;
    border-radius: 6px;
    font-size: 10px;
    color: ${lightColors.onAccent};
    background: ${lightColors.accent};
  }
  dl {
    display: flex;
    flex-wrap: wrap;
    padding: 6px 10px 6px 22px;
    border-bottom: 1px solid ${lightColors.border};
  }
  dl div {
    width: 25%;
    padding: 6px 12px 6px 0;
    break-inside: avoid;
  }
  dd {
    font-size: 13px;
    font-weight: 700;
  }
  .notes {
    padding: 10px 22px;
    border-bottom: 1px solid ${lightColors.border};
    white-space: pre-line;
  }
  .notice {
    margin-top: 14px;
    padding: 10px 22px;
    border-radius: 10px;
    font-size: 12px;
  }
  .podium {
    display: flex;
    align-items: flex-end;
    justify-content: center;
    margin-top: 16px;
    text-align: center;
    break-inside: avoid;
  }
  .podium > div {
    width: 26%;
    margin: 0 5px;
  }
  .podium h3 {
    margin: 9px 0 6px;
    font-size: 14px;
    line-height: 1.2;
  }
  .crown {
    width: 24px;
    margin-bottom: 5px;
    fill: var(--medal-dark);
  }
  .avatar {
    display: flex;
    align-items: center;
    justify-content: center;
    width: 44px;
    height: 44px;
    margin: 0 auto;
    border-radius: 50%;
    box-shadow:
      0 0 0 2px ${lightColors.surface},
      0 0 0 4px var(--medal-dark);
    font-size: 16px;
    white-space: nowrap;
  }
  .avatar.team {
    width: max-content;
    min-width: 48px;
    padding: 0 7px;
    border-radius: 12px;
  }
  .step {
    height: 62px;
    padding-top: 3px;
    border-top: 3px solid var(--medal-dark);
    border-radius: 10px 10px 0 0;
    background: var(--medal-tint);
  }
  .step b {
    display: block;
    font-size: 22px;
    line-height: 1.15;
  }
  .gold .step {
    height: 78px;
  }
  .gold .step b {
    font-size: 32px;
  }
  .bronze .step {
    height: 52px;
  }
</style>`;
