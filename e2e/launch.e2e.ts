import { expect } from 'vitest';
import { test } from './support/test';

test('the app starts, and asks no other host for anything', async ({ openApp, server }) => {
  const origins = new Set();
  const { page } = await openApp({
    prepare: (page) => page.on('request', (request) => origins.add(new URL(request.url()).origin)),
  });
  await page.locator('#root > *').first().waitFor();
  await page.waitForLoadState('networkidle');

  expect([...origins]).toEqual([server.url]);
});
