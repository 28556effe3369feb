export type AddressReading = { url: string } | { problem: 'notAnAddress' | 'notEncrypted' };

const LOCAL_HOST =
  /^(localhost|\[::1\]|.+\.local|(127|10)(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2})$/;

function parseUrl(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

/** A server's address as typed or pasted, in one spelling, since the address is part of an account's identity. */
export function readServerAddress(
  typed: string,
  { allowsLocalHttp }: { allowsLocalHttp: boolean },
): AddressReading {
  const text = typed.trim();
  const url = parseUrl(text.includes('://') ? text : `https://${text}`);
  if (!url || !/^https?:$/.test(url.protocol) || url.username || url.password) {
    return { problem: 'notAnAddress' };
  }
  // Without TLS, the token and the journal would cross the internet in the clear.
  const isSafe = url.protocol === 'https:' || (allowsLocalHttp && LOCAL_HOST.test(url.hostname));
  return isSafe ? { url: url.origin } : { problem: 'notEncrypted' };
}
