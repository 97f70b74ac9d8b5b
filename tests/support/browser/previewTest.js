const { randomUUID } = require('node:crypto');
const playwright = require('@playwright/test');

const { createConsoleErrorLog } = require('./consoleErrors');
const { createPhone } = require('./phone');

const { expect } = playwright;

/** Playwright's `test` with a `phone` fixture. Any console error or page error fails it. */
const test = playwright.test.extend({
  baseSettings: [{}, { option: true }],

  credentials: ({}, provide) =>
    provide({
      email: `shop-${randomUUID().slice(0, 8)}@example.com`,
      password: 'powder-coat-123',
    }),

  consoleErrorLog: [
    async ({ context }, provide) => {
      const log = createConsoleErrorLog();
      log.watchContext(context);
      await provide(log);
      expect(log.listUnexpectedMessages(), 'console errors').toEqual([]);
    },
    { auto: true },
  ],

  phone: ({ page, credentials, baseSettings, consoleErrorLog }, provide) =>
    provide(createPhone({ page, credentials, baseSettings, consoleErrorLog })),
});

module.exports = { test, expect };
