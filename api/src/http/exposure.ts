import type { FastifyRequest } from 'fastify';
import type { Settings } from '../settings';

const LOOPBACK_HOST = /^(localhost|127(\.\d{1,3}){3}|::1|\[::1\])$/i;
const PROXY_HEADERS = ['forwarded', 'x-forwarded-for', 'x-forwarded-host', 'x-real-ip', 'via'];

export const isLoopbackHost = (host: string): boolean => LOOPBACK_HOST.test(host);

export const isLoopbackUrl = (url: string): boolean =>
  URL.canParse(url) && isLoopbackHost(new URL(url).hostname);

/** Whether the settings keep the server to this machine. Listening on loopback behind a proxy does not. */
export function servesThisMachineAlone({ host, publicUrl, trustedProxies }: Settings): boolean {
  return isLoopbackHost(host) && trustedProxies.length === 0 && (!publicUrl || isLoopbackUrl(publicUrl));
}

/** A bare `proxy_pass` in nginx adds no header, but most releases of it speak HTTP/1.0, which no browser or phone does. */
const cameThroughProxy = ({ headers, raw }: FastifyRequest): boolean =>
  PROXY_HEADERS.some((name) => name in headers) || raw.httpVersion === '1.0';

/** Whether a proxy passed this request on and the server still cannot tell who sent it. */
export const hidesItsClient = (request: FastifyRequest): boolean =>
  cameThroughProxy(request) && (request.ips?.length ?? 0) < 2;

/** A proxy that hides the name that was asked for still passes on the address of the page that asked. */
const isFromPublicPage = ({ headers }: FastifyRequest): boolean =>
  [headers.origin, headers.referer].some((url) => url && /^https?:/.test(url) && !isLoopbackUrl(url));

/** As `servesThisMachineAlone`, and the request shows no sign of a proxy or tunnel that the settings do not mention. */
export function isLocalRequest(settings: Settings, request: FastifyRequest): boolean {
  return (
    servesThisMachineAlone(settings) &&
    isLoopbackHost(request.hostname) &&
    !cameThroughProxy(request) &&
    !isFromPublicPage(request)
  );
}
