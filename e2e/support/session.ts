import type { Browser } from 'playwright-core';
import build from './build';
import { launchBrowser, openPhone, type Phone, type PhoneOptions } from './phone';
import { startServer, type Server, type ServerOptions } from './server';

export interface Session {
  browser: Browser;
  server: Server;
  openApp(options?: PhoneOptions): Promise<Phone>;
}

/** For benchmarks and scripts: builds, starts a server and a browser, and ends both after the work. */
export async function withApp<T>(
  work: (session: Session) => Promise<T>,
  options?: ServerOptions,
): Promise<T> {
  await build();
  const server = await startServer(options);
  let browser: Browser | undefined;
  try {
    const launched = (browser = await launchBrowser());
    const phones: Phone[] = [];
    const openApp = async (phoneOptions?: PhoneOptions) => {
      const phone = await openPhone(launched, server.url, phoneOptions);
      phones.push(phone);
      return phone;
    };
    const result = await work({ browser, server, openApp });
    for (const phone of phones) if (!phone.page.isClosed()) await phone.close();
    return result;
  } finally {
    await browser?.close();
    await server.stop();
  }
}
