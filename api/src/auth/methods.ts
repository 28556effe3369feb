import { isIP } from 'node:net';
import type { SignInMethods } from '@journal/core';
import type { FastifyRequest } from 'fastify';
import { isLoopbackHost } from '../http/exposure';
import type { Settings } from '../settings';

export function emailDelivery(settings: Settings, isLocal: boolean): SignInMethods['email'] {
  if (settings.smtpUrl) return 'mail';
  if (!isLocal) return 'off';
  return settings.demo ? 'demo' : 'console';
}

/**
 * The origin that passkeys belong to, or null if this caller cannot use them. It comes from the settings or is
 * `localhost`, never another name from a header. Browsers refuse numeric addresses, and plain HTTP elsewhere.
 */
export function passkeyOrigin(settings: Settings, request: FastifyRequest): URL | null {
  if (!settings.publicUrl) {
    return isLoopbackHost(request.hostname) ? new URL(`http://localhost:${request.port || 80}`) : null;
  }
  const url = new URL(settings.publicUrl);
  const isNumeric = isIP(url.hostname) !== 0 || url.hostname.startsWith('[');
  return url.hostname === 'localhost' || (url.protocol === 'https:' && !isNumeric) ? url : null;
}
