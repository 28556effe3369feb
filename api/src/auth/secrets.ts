import { createHash, randomBytes } from 'node:crypto';

export const randomToken = (bytes = 32): string => randomBytes(bytes).toString('base64url');

/** How tokens and codes are stored. It is also PKCE's S256. */
export const sha256 = (text: string): string => createHash('sha256').update(text).digest('base64url');
