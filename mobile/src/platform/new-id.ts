import { getRandomValues } from 'expo-crypto';

const ALPHABET = '0123456789abcdefghjkmnpqrstvwxyz';

/** 100 random bits. Not `randomUUID`, which browsers withhold from pages served without TLS. */
export function newId(): string {
  return Array.from(getRandomValues(new Uint8Array(20)), (byte) => ALPHABET[byte % ALPHABET.length]).join('');
}
