import type { Browser } from 'playwright-core';
import { test as base } from 'vitest';
import { launchBrowser, openPhone, screenshot, type Phone, type PhoneOptions } from './phone';
import { startServer, type Server, type ServerOptions } from './server';

interface Fixtures {
  browser: Browser;
  /** One for the whole file, with default settings. */
  server: Server;
  /** Starts another, for this test alone. */
  serve: (options?: ServerOptions) => Promise<Server>;
  openApp: (options?: PhoneOptions & { server?: Pick<Server, 'url'> }) => Promise<Phone>;
}

/* eslint-disable no-empty-pattern -- vitest reads a fixture's needs from this pattern */
export const test = base.extend<Fixtures>({
  browser: [
    async ({}, use) => {
      const browser = await launchBrowser();
      await use(browser);
      await browser.close();
    },
    { scope: 'file' },
  ],
  server: [
    async ({}, use) => {
      const server = await startServer();
      await use(server);
      await server.stop();
    },
    { scope: 'file' },
  ],
  serve: async ({ onTestFinished }, use) => {
    await use(async (options) => {
      const server = await startServer(options);
      onTestFinished(server.stop);
      return server;
    });
  },
  openApp: async ({ browser, server, task }, use) => {
    const phones: Phone[] = [];
    await use(async (options = {}) => {
      const phone = await openPhone(browser, (options.server ?? server).url, options);
      phones.push(phone);
      return phone;
    });
    if (task.result?.state === 'fail') {
      const name = `failed/${task.name.replace(/\W+/g, '-').slice(0, 80)}`;
      await Promise.allSettled(phones.map(({ page }, index) => screenshot(page, `${name}-${index}`)));
    }
    await Promise.all(phones.map((phone) => phone.close()));
  },
});
