import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { DAY, HOUR } from '../durations';
import { caller } from '../testing/client';
import { runCommand } from '../testing/command-line';
import { engines } from '../testing/databases';
import { testDatabase, testServer } from '../testing/test-server';
import { storeCloses } from './price-store';

const CSV = 'Date,Close\n2024-03-12,5\n2024-03-13,0.00000012\n';
const POINTS = [
  { t: Date.parse('2024-03-12'), close: 5 },
  { t: Date.parse('2024-03-13'), close: 1.2e-7 },
];
const AAPL = { assetClass: 'stock', ticker: 'AAPL' };

const chart = (server, ticker = 'AAPL', rest = 'assetClass=stock&days=90') =>
  caller(server)('GET', `/charts?ticker=${encodeURIComponent(ticker)}&${rest}`);

/** A price source on loopback. */
async function mockSource(answer) {
  const source = { answer, asked: [] };
  const server = createServer((request, response) => {
    source.asked.push(request.url);
    source.answer(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  const url = `http://127.0.0.1:${server.address().port}/{ticker}.csv?key=SECRET`;
  return Object.assign(source, { env: { STOCK_PRICES_URL: url } });
}

describe.each(engines)('charts on %s', (engine) => {
  it('serve the last days up to the newest close, with no sign-in', async () => {
    const server = await testServer(engine);
    expect((await chart(server)).body.error.code).toBe('no_prices');
    const year = Array.from({ length: 365 }, (_, day) => ({ t: (19_000 + day) * DAY, close: day + 1 }));
    await storeCloses(server.db, AAPL, year);

    expect((await chart(server, ' aapl', 'assetClass=stock&days=30')).body).toEqual({
      points: year.slice(-30),
    });
    expect(await chart(server, 'AAPL', 'assetClass=crypto')).toMatchObject({
      status: 404,
      body: { error: { code: 'not_found' } },
    });
    expect(await chart(server, 'AAPL', 'assetClass=stock&days=0')).toMatchObject({
      status: 400,
      body: { error: { field: 'days' } },
    });
  });

  it('answer 429 with Retry-After past the limit', async () => {
    const server = await testServer(engine, { RATE_LIMIT: '5' });
    await chart(server);
    const { status, headers } = await chart(server);
    expect([status, Number(headers['retry-after']) > 0]).toEqual([429, true]);
  });

  it('fetch once for concurrent requests, and again only hours later', async () => {
    const source = await mockSource((response) => setTimeout(() => response.end(CSV), 100));
    const server = await testServer(engine, source.env);
    const replies = await Promise.all([chart(server, 'M&M'), chart(server, 'm&m')]);
    expect(replies.map(({ body }) => body)).toEqual([{ points: POINTS }, { points: POINTS }]);
    await chart(server, 'M&M');
    expect((await chart(server, '../X')).status).toBe(404);
    expect(source.asked).toEqual(['/M%26M.csv?key=SECRET']);

    source.answer = (response) => response.writeHead(500).end('SECRET');
    server.skipAhead(7 * HOUR);
    expect((await chart(server, 'M&M')).body).toEqual({ points: POINTS });
    await expect.poll(() => source.asked, { timeout: 20_000 }).toHaveLength(2);
  });

  it('say when a source that failed will be asked again, and ask it then', async () => {
    const source = await mockSource((response) => response.writeHead(500).end());
    const server = await testServer(engine, source.env);
    const waitOf = async () => Number((await chart(server)).headers['retry-after']);
    expect(await waitOf()).toBeGreaterThan(30);

    source.answer = (response) => response.end(CSV);
    server.skipAhead(30_000);
    const wait = await waitOf();
    expect([wait <= 30, source.asked.length]).toEqual([true, 1]);
    server.skipAhead(wait * 1000);
    expect((await chart(server)).body).toEqual({ points: POINTS });
  });

  it.each([
    ['cut off mid-answer', (response) => response.write(CSV, () => response.destroy()), 503],
    ['stalled mid-answer', (response) => response.write(CSV), 503],
    ['refusing', (response) => response.writeHead(403).end('SECRET'), 503],
    ['slow', () => {}, 503],
    ['too large', (response) => response.end(CSV + '\n'.repeat(10_000_000)), 503],
    ['echoing its key', (response) => response.end('Date,Close\nBad key SECRET,1'), 503],
    ['without the ticker', (response) => response.writeHead(404).end(), 404],
  ])('keep the words of a source that is %s to themselves', async (_, answer, status) => {
    const source = await mockSource(answer);
    const server = await testServer(engine, {
      ...source.env,
      PRICES_TIMEOUT_MS: status === 503 ? '500' : '',
    });
    const reply = await chart(server);
    expect(reply.status).toBe(status);
    expect(JSON.stringify([reply, server.printed])).not.toContain('SECRET');
  });

  it('come from `prices import`, which a bad file or a second run leaves unchanged', async () => {
    const env = await testDatabase(engine);
    const folder = join(env.DATA_DIR, 'closes');
    await mkdir(folder);
    await writeFile(join(folder, 'brk.b.csv'), CSV);
    await writeFile(join(folder, 'BAD.csv'), `${CSV}2024-03-14,soon\n`);
    const prices = (...args) => runCommand(['prices', ...args, '--asset-class', 'stock'], env);

    const { code, output } = await prices('import', folder);
    expect(code).toBe(1);
    expect(output).toContain('BAD.csv: Line 4: "soon" is not a price');
    expect(output).toContain('[2/2] BRK.B: 2 closes');
    expect((await prices('import', join(folder, 'brk.b.csv'), '--ticker', 'BRK.B')).output).toContain(
      '0 new, 0 changed',
    );
    expect(await prices('show', '--ticker', 'brk.b')).toEqual({
      code: 0,
      output: CSV.replace('Date,Close\n', ''),
    });
    expect((await chart(await testServer(engine, env), 'BAD')).status).toBe(404);
  });
});

it('marks the demo’s made-up closes as a sample', async () => {
  const { body } = await chart(await testServer('SQLite', {}, { demo: true }));
  expect([body.sample, body.points.length]).toEqual([true, 90]);
});
