import { chromium, type Browser, type BrowserContext, type Page } from 'playwright-core';
import { chromiumPath } from '../../scripts/lib/chromium.mjs';
import { fromRoot } from '../../scripts/lib/shell.mjs';
import { PATIENCE_MS } from './assertions';
import { seedJournal } from './seed';

export interface PhoneOptions {
  /** The route to open. */
  path?: string;
  /** The text of a backup file, whose trades and settings the device starts with. */
  journal?: string;
  colorScheme?: 'light' | 'dark';
  width?: number;
  height?: number;
  locale?: string;
  timeZone?: string;
  reducedMotion?: boolean;
  /** 2 is 200% text. */
  textScale?: number;
  /** 4 is about a mid-range phone. */
  cpuSlowdown?: number;
  /** Off by default, since requests that it answers cannot be intercepted. */
  serviceWorker?: boolean;
  /** Runs before the app loads: for `page.route`, `page.clock` or init scripts. */
  prepare?: (page: Page) => unknown;
}

export interface Phone {
  page: Page;
  context: BrowserContext;
  /** Uncaught errors so far. A test that provokes one takes it out. */
  errors: Error[];
  /** Throws if any uncaught error is left. */
  close(): Promise<void>;
}

export const launchBrowser = (): Promise<Browser> =>
  chromium.launch({
    executablePath: chromiumPath(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
    ],
  });

export async function slowCpu(page: Page, rate: number): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate });
}

/** Sets the browser's default font size, as its settings page does. */
async function scaleText(page: Page, scale: number): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } });
}

/** Opens the app on a device of its own: phone-sized, with touch and its own storage. */
export async function openPhone(browser: Browser, url: string, options: PhoneOptions = {}): Promise<Phone> {
  const context = await browser.newContext({
    baseURL: url,
    viewport: { width: options.width ?? 390, height: options.height ?? 844 },
    deviceScaleFactor: 2,
    hasTouch: true,
    colorScheme: options.colorScheme ?? 'light',
    locale: options.locale ?? 'en-US',
    timezoneId: options.timeZone ?? 'UTC',
    reducedMotion: options.reducedMotion ? 'reduce' : 'no-preference',
    serviceWorkers: options.serviceWorker ? 'allow' : 'block',
  });
  context.setDefaultTimeout(PATIENCE_MS);
  const errors: Error[] = [];
  context.on('weberror', (webError) => errors.push(webError.error()));
  // tsx wraps named functions in this helper, also inside those that are sent to the page.
  await context.addInitScript('globalThis.__name = (value) => value');

  if (options.journal) await seedJournal(context, options.journal);
  const page = await context.newPage();
  if (options.cpuSlowdown) await slowCpu(page, options.cpuSlowdown);
  if (options.textScale) await scaleText(page, options.textScale);
  await options.prepare?.(page);
  await page.goto(options.path ?? '/');

  async function close() {
    // A route handler that is still at work would otherwise fail the run when its page goes.
    await Promise.all(
      [context, ...context.pages()].map((each) => each.unrouteAll({ behavior: 'ignoreErrors' })),
    );
    await context.close();
    if (errors.length > 0)
      throw new Error(`Uncaught in the page:\n${errors.map((error) => error.stack || error).join('\n')}`);
  }
  return { page, context, errors, close };
}

/** Saves screenshots/NAME.png, which Git ignores, and returns its path. */
export async function screenshot(page: Page, name: string): Promise<string> {
  const path = fromRoot('screenshots', `${name}.png`);
  await page.evaluate(() => document.fonts.ready);
  await page.screenshot({ path, animations: 'disabled' });
  return path;
}
