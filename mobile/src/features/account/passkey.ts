import {
  APP_SCHEME,
  PASSKEY_PAGE_PATH,
  type PASSKEY_RETURN_PATHS,
  type PasskeyGrant,
  type PasskeyPageQuery,
} from '@journal/core';
import { t } from '@lingui/core/macro';
import { AuthRequest } from 'expo-auth-session';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { hasCode } from '@/api/api-error';
import { wordApiError } from '@/api/error-words';
import { pageOrigin } from '@/platform/page-origin';

// In a browser the passkey page returns to a second copy of the app, in its popup, which hands the code over.
maybeCompleteAuthSession();

const RETURN_PATHS = { 'sign-in': 'sign-in', add: 'settings' } satisfies Record<
  PasskeyPageQuery['mode'],
  (typeof PASSKEY_RETURN_PATHS)[number]
>;

class PageBlocked extends Error {}

/** Runs the server's passkey page. Null if the user backs out. */
export async function askForPasskey(
  serverUrl: string,
  params: Pick<PasskeyPageQuery, 'mode' | 'login_hint'>,
): Promise<PasskeyGrant | null> {
  const request = new AuthRequest({
    clientId: APP_SCHEME,
    redirectUri: (pageOrigin ? `${pageOrigin}/` : `${APP_SCHEME}://`) + RETURN_PATHS[params.mode],
    extraParams: params,
  });
  // Ephemeral, or iOS first asks to share Safari's cookies, which the page has no use for.
  const result = await request
    .promptAsync({ authorizationEndpoint: serverUrl + PASSKEY_PAGE_PATH }, { preferEphemeralSession: true })
    .catch(() => {
      throw new PageBlocked();
    });
  const code = result.type === 'success' ? result.params.code : undefined;
  return code && request.codeVerifier ? { code, codeVerifier: request.codeVerifier } : null;
}

export function wordPasskeyError(error: unknown): string {
  if (error instanceof PageBlocked) return t`The passkey page could not open. Allow pop-ups and try again.`;
  return hasCode(error, 'sign_in_failed')
    ? t`That passkey was not accepted. Try again.`
    : wordApiError(error);
}
