import { z } from 'zod';
import { buildSettings } from '@/platform/build-settings';
import { pageOrigin } from '@/platform/page-origin';
import { definePreference, usePreference } from '@/storage/preferences';
import { ApiError } from './api-error';
import { type ApiClient, createClient } from './client';
import { isOnline } from './online';

/** A browser's page may call only the server that it came from, or that it was built for. */
export const canChooseServer = pageOrigin === null;

export const chosenServer = definePreference('server-address', z.string().nullable(), null);

const orDefault = (chosen: string | null): string | null => chosen ?? buildSettings.apiUrl ?? pageOrigin;

/** Null on a phone whose build names no server, until the user types one. */
export function serverUrl(): string | null {
  return orDefault(chosenServer.get());
}

export function useServerUrl(): string | null {
  return orDefault(usePreference(chosenServer));
}

/** Calls the server with no token: for charts and for signing in. */
export const callServer: ApiClient = async (request) => {
  const url = serverUrl();
  if (!url) throw new ApiError('unreachable');
  return createClient({ isOnline }, url)(request);
};
