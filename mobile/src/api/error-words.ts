import { t } from '@lingui/core/macro';
import { ApiError } from './api-error';

/** Why a call failed, and what to do about it. Anything but an `ApiError` is the device's storage. */
export function wordApiError(error: unknown): string {
  if (!(error instanceof ApiError)) return t`Could not save on this device. Free some storage and try again.`;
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
    case 'handle_taken':
      return t`Another trader has that handle.`;
    case 'rate_limited':
      return t`Too many tries. Wait a few minutes and try again.`;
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
