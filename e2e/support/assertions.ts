import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';
import type Axe from 'axe-core';
import type { Locator, Page } from 'playwright-core';

/** How long anything may take on a slow, busy machine. */
export const PATIENCE_MS = Number(process.env.E2E_PATIENCE_MS ?? 30_000);

/** Repeats a check until it stops throwing. */
export async function eventually<T>(check: () => T | Promise<T>): Promise<T> {
  const deadline = Date.now() + PATIENCE_MS;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(50);
    }
  }
}

/** Waits until the one element shows exactly this text, or matches this pattern. */
export function expectText(locator: Locator, expected: string | RegExp): Promise<void> {
  return eventually(async () => {
    const text = (await locator.innerText()).replace(/\s+/g, ' ').trim();
    if (typeof expected === 'string') assert.equal(text, expected);
    else assert.match(text, expected);
  });
}

/** Waits until the one input holds this value. */
export const expectValue = (locator: Locator, expected: string): Promise<void> =>
  eventually(async () => assert.equal(await locator.inputValue(), expected));

export const expectVisible = (locator: Locator): Promise<void> =>
  locator.filter({ visible: true }).first().waitFor();

export const expectGone = (locator: Locator): Promise<void> =>
  locator.filter({ visible: true }).first().waitFor({ state: 'detached' });

/** Fails on any serious or critical accessibility fault that axe finds on the screen. */
export function expectAccessible(page: Page): Promise<void> {
  const axeSource = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');
  // Text that is still fading in has too little contrast, so the check is repeated.
  return eventually(async () => {
    await page.evaluate(axeSource);
    const { violations } = await page.evaluate(() =>
      (globalThis as unknown as { axe: typeof Axe }).axe.run({ resultTypes: ['violations'] }),
    );
    const faults = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`),
      );
    assert.ok(faults.length === 0, faults.join('\n\n'));
  });
}
