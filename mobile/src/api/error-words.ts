import { plural, t } from '@lingui/core/macro';
import { ApiError } from './api-error';

function wordWait(milliseconds: number): string {
  // Rounded up, or whoever waits as told would be refused again.
  const seconds = Math.ceil(milliseconds / 1000);
  const minutes = Math.ceil(seconds / 60);
  const hours = Math.ceil(minutes / 60);
  if (seconds < 60) return plural(seconds, { one: '# second', other: '# seconds' });
  if (minutes < 120) return plural(minutes, { one: '# minute', other: '# minutes' });
  return plural(hours, { one: '# hour', other: '# hours' });
}

/** When a refused call is worth making again, as far as the server has said. */
export function wordRetry({ details: { retryAfterMs } }: ApiError): string {
  if (!retryAfterMs) return t`Try again later.`;
  const wait = wordWait(retryAfterMs);
  return t`Try again in ${wait}.`;
}

/** Why a call failed, and what to do about it. Anything but an `ApiError` is the device's storage. */
export function wordApiError(error: unknown): string {
  if (!(error instanceof ApiError)) return t`Could not save on this device. Free some storage and try again.`;
  const retry = wordRetry(error);
  switch (error.code) {
    case 'offline':
      return t`You are offline. Try again once you are connected.`;
    case 'unreachable':
      return t`The server cannot be reached. Try again in a moment.`;
    case 'bad_reply':
      return t`The server’s reply could not be read. Check its address, and that the app is up to date.`;
    case 'unauthorized':
      return t`Your session has ended. Sign in again.`;
    case 'sign_in_failed':
      return t`That code is wrong, used or expired. Check it, or ask for a new one.`;
    case 'app_outdated':
      return t`Update the app to use this server.`;
    case 'server_outdated':
      return t`This server needs an update before the app can sync with it.`;
    case 'sign_up_closed':
      return t`This server does not let you make an account. Ask its operator to admit your e-mail address.`;
    case 'email_taken':
      return t`That address belongs to another account. Use a different one.`;
    case 'handle_taken':
      return t`Another trader has that handle.`;
    case 'rate_limited':
      return t`Too many tries. ${retry}`;
    case 'limit_reached':
      return t`Your account has reached this server’s limit for that.`;
    case 'not_found':
      return t`The server no longer has that.`;
    case 'email_unavailable':
      return t`This server does not send e-mail codes.`;
    case 'email_failed':
      return t`The server could not send the e-mail. Try again later.`;
    default:
      return t`The server could not do that. Try again later.`;
  }
}
