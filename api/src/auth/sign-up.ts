import type { SignInMethods } from '@journal/core';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../http/errors';
import { isLocalRequest } from '../http/exposure';
import type { Settings } from '../settings';

/** With no SIGN_UP, only a server that strangers cannot reach makes accounts. */
export function signUpPolicy({ signUp }: Settings, isLocal: boolean): SignInMethods['signUp'] {
  if (Array.isArray(signUp)) return 'listed';
  return signUp ?? (isLocal ? 'open' : 'closed');
}

/** A new passkey comes with no address, so no list can admit it. */
export function maySignUp(settings: Settings, request: FastifyRequest, email?: string): boolean {
  const { signUp } = settings;
  if (!Array.isArray(signUp)) return signUpPolicy(settings, isLocalRequest(settings, request)) === 'open';
  return email !== undefined && signUp.some((entry) => email === entry || email.endsWith(`@${entry}`));
}

export const signUpClosed = (): ApiError =>
  new ApiError('sign_up_closed', 'This server does not let you make an account. Ask its operator.');
