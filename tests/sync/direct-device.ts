import { type Plan, publish, savePlan } from '@journal/core';
import { EXAMPLE_PLAN } from '@journal/core/testing';
import type { AxiosResponse, InternalAxiosRequestConfig } from 'axios';
import { afterAll, beforeEach } from 'vitest';
import { TestDevice } from './device';
import { SERVER_URL, answer, logsOnServer, memoryServer, sessionFor } from './server';

/** One for each test file that imports this, emptied before each test. */
export const server = await memoryServer();
afterAll(server.close);
beforeEach(async () => {
  delete server.clock.time;
  server.printed.length = 0;
  await server.db.deleteFrom('users').execute();
});

type Request = InternalAxiosRequestConfig;
type Intercept = (request: Request, forward: () => Promise<AxiosResponse>) => unknown;

export const unreachable = (): Promise<never> => Promise.reject(new Error('No route'));
export const replyOf = (status: number, data: unknown, headers = {}): object => ({ status, data, headers });

/** A device whose requests reach the server at once, unless `link.intercept` answers for it. */
export function newDevice(name = 'a') {
  const link = { isOnline: true, intercept: null as Intercept | null, requests: [] as Request[] };
  const adapter = async (request: Request): Promise<AxiosResponse> => {
    link.requests.push(request);
    if (!link.isOnline) return unreachable();
    const forward = () => answer(server, request);
    return ((await link.intercept?.(request, forward)) as AxiosResponse | undefined) ?? forward();
  };
  const device = new TestDevice(name, { isOnline: () => link.isOnline, adapter });
  return Object.assign(device, {
    link,
    plan: (id: string, change: Partial<Plan> = {}) =>
      device.journal.run(id, savePlan({ ...EXAMPLE_PLAN, ...change })),
    publish: (id: string) => device.journal.run(id, publish(device.accounts.account!.epoch)),
    sync: (options?: { thorough: boolean }) => device.accounts.syncNow(options),
    syncOf: (id: string) => device.journal.listings.get(id)?.sync,
    onServer: () => logsOnServer(server, device.accounts.account!.userId),
  });
}
type DirectDevice = ReturnType<typeof newDevice>;

export async function signedIn(name = 'a', user = 'first'): Promise<DirectDevice> {
  const device = newDevice(name);
  await device.signIn(SERVER_URL, await sessionFor(server, user));
  await device.sync();
  return device;
}

/** Each in turn, so that what one sends reaches those after it. */
export async function syncEach(...devices: DirectDevice[]): Promise<void> {
  for (const device of devices) await device.sync();
}

/** Lets the next request to this path reach the server, and holds its reply until released. */
export function holdReply(device: DirectDevice, path: string): Promise<() => void> {
  return new Promise((arrived) => {
    device.link.intercept = async ({ url }, forward) => {
      if (url !== path) return undefined;
      device.link.intercept = null;
      const reply = await forward();
      await new Promise<void>(arrived);
      return reply;
    };
  });
}
