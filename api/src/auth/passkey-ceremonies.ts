import type { PasskeyPageQuery } from '@journal/core';
import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
  type AuthenticationResponseJSON,
  type RegistrationResponseJSON,
} from '@simplewebauthn/server';
import { randomHandle } from '../account/accounts';
import type { ServerContext } from '../context';
import { MINUTE } from '../durations';
import { issueGrant, passkeyRefused, type NewPasskey, type Proof } from './passkey-grants';
import { ticketKind } from './tickets';

const LIFETIME = 5 * MINUTE;

interface Ceremony {
  kind: Proof['kind'];
  origin: string;
  codeChallenge: string;
  /** What the passkey manager calls a new passkey. */
  label: string;
}

type Expected = { expectedChallenge: string; expectedOrigin: string; expectedRPID: string };

const ceremonies = ticketKind<Ceremony>('passkey-ceremony', LIFETIME);

/** Returns the options for the browser's WebAuthn call. */
export async function beginCeremony(
  context: ServerContext,
  origin: URL,
  kind: Proof['kind'],
  query: PasskeyPageQuery,
): Promise<{ challenge: string }> {
  const label = (kind === 'add' && query.login_hint) || randomHandle();
  const shared = { rpID: origin.hostname, timeout: LIFETIME };
  // A passkey is the only factor, so the device must check who holds it.
  const userVerification = 'required';
  const options = await (kind === 'sign-in'
    ? generateAuthenticationOptions({ ...shared, userVerification })
    : generateRegistrationOptions({
        ...shared,
        rpName: 'Trade Planning Journal',
        userName: label,
        userDisplayName: label,
        authenticatorSelection: { residentKey: 'required', userVerification },
      }));
  await ceremonies.issue(context, options.challenge, {
    kind,
    label,
    origin: origin.origin,
    codeChallenge: query.code_challenge,
  });
  return options;
}

/** Checks what the authenticator signed, and returns the one-time code for the app. */
export async function finishCeremony(
  context: ServerContext,
  challenge: string,
  credential: { id: string },
): Promise<string> {
  const ceremony = await ceremonies.redeem(context, challenge);
  if (!ceremony) throw passkeyRefused('That took too long. Try again.');
  const { kind, origin, codeChallenge, label } = ceremony;
  const expected = {
    expectedChallenge: challenge,
    expectedOrigin: origin,
    expectedRPID: new URL(origin).hostname,
  };
  if (kind === 'sign-in') {
    const userId = await checkKnownPasskey(context, credential as AuthenticationResponseJSON, expected);
    return issueGrant(context, codeChallenge, { kind, userId });
  }
  const passkey = await checkNewPasskey(credential as RegistrationResponseJSON, expected);
  return issueGrant(context, codeChallenge, { kind, passkey, handle: label });
}

async function checkNewPasskey(response: RegistrationResponseJSON, expected: Expected): Promise<NewPasskey> {
  const result = await verifyRegistrationResponse({ response, ...expected }).catch(() => null);
  if (!result?.verified || result.registrationInfo.credential.id !== response.id) throw passkeyRefused();
  const { id, publicKey, counter } = result.registrationInfo.credential;
  return { id, public_key: Buffer.from(publicKey).toString('base64url'), counter };
}

async function checkKnownPasskey(
  { db }: ServerContext,
  response: AuthenticationResponseJSON,
  expected: Expected,
): Promise<string> {
  const { id, user_id, public_key, counter } = await db
    .selectFrom('passkeys')
    .selectAll()
    .where('id', '=', response.id)
    .executeTakeFirstOrThrow(() => passkeyRefused('That passkey belongs to no account on this server.'));
  const credential = { id, counter, publicKey: new Uint8Array(Buffer.from(public_key, 'base64url')) };
  const result = await verifyAuthenticationResponse({ response, credential, ...expected }).catch(() => null);
  if (!result?.verified) throw passkeyRefused();
  await db
    .updateTable('passkeys')
    .set({ counter: result.authenticationInfo.newCounter })
    .where('id', '=', id)
    .execute();
  return user_id;
}
