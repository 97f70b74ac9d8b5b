const { startApiServer } = require('../support/apiServer');
const { createPhone } = require('../support/browser/phone');
const previewTest = require('../support/browser/previewTest');

const test = previewTest.test.extend({
  apiServer: [
    async ({}, provide) => {
      const apiServer = await startApiServer();
      await provide(apiServer);
      await apiServer.stop();
    },
    { scope: 'worker' },
  ],

  baseSettings: ({ apiServer }, provide) =>
    provide({ server: 'real', apiUrl: apiServer.url }),

  // A browser context has its own storage, as a second phone does.
  openSecondPhone: async (
    { browser, credentials, baseSettings, consoleErrorLog },
    provide,
  ) => {
    const contexts = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      consoleErrorLog.watchContext(context);
      const page = await context.newPage();
      const phone = createPhone({
        page,
        credentials,
        baseSettings,
        consoleErrorLog,
      });
      return { page, phone };
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});

module.exports = { test, expect: previewTest.expect };
