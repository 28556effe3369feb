import { expect, it } from 'vitest';
import { readServerAddress } from './server-address';

it.each([
  ['journal.example.com', { url: 'https://journal.example.com' }],
  [' HTTPS://Journal.Example.com:443/settings?x=1 ', { url: 'https://journal.example.com' }],
  ['journal.example.com:8443', { url: 'https://journal.example.com:8443' }],
  ['http://192.168.1.20:8080/', { url: 'http://192.168.1.20:8080' }],
  ['http://localhost:8080', { url: 'http://localhost:8080' }],
  ['http://journal.example.com', { problem: 'notEncrypted' }],
  ['http://192.168.1.20.example.com', { problem: 'notEncrypted' }],
  ['', { problem: 'notAnAddress' }],
  ['two words', { problem: 'notAnAddress' }],
  ['trader@example.com', { problem: 'notAnAddress' }],
  ['ftp://example.com', { problem: 'notAnAddress' }],
])('reads the address "%s"', (typed, reading) =>
  expect(readServerAddress(typed, { allowsLocalHttp: true })).toEqual(reading),
);

it('takes no http:// address where the build would refuse to call it', () => {
  const read = (typed) => readServerAddress(typed, { allowsLocalHttp: false });
  expect(read('http://192.168.1.20:8080')).toEqual({ problem: 'notEncrypted' });
  expect(read('192.168.1.20:8443')).toEqual({ url: 'https://192.168.1.20:8443' });
});
