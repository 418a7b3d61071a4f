import { expect, test as baseTest } from '@playwright/test';

export { expect };

/** Playwright's `test`, failing on any console error or request beyond the preview's server. */
export const test = baseTest.extend({
  async page({ page, baseURL }, runTest) {
    const violations = [];
    page.on('pageerror', error => violations.push(`Uncaught error: ${error.stack}`));
    page.on('console', message => {
      if (message.type() === 'error') {
        violations.push(`console.error: ${message.text()}`);
      }
    });
    page.on('request', request => {
      const { protocol, origin } = new URL(request.url());
      if (protocol !== 'data:' && origin !== baseURL) {
        violations.push(`External request: ${request.url()}`);
      }
    });
    await runTest(page);
    expect(violations).toEqual([]);
  },
});
