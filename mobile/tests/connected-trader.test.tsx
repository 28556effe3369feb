// The server here is a stand-in that gives fixed replies. The real one is driven by e2e/ and tests/sync.
import { createHash } from 'node:crypto';
import { PROTOCOL_VERSION } from '@journal/core';
import { backupOf, plannedTrade } from '@journal/core/testing';
import axios from 'axios';
import * as Crypto from 'expo-crypto';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import * as SecureStore from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';
import { currentJournal } from '@/storage/current-journal';
import { preferenceStorage } from '@/storage/preferences';
import { changeSettings } from '@/storage/settings';
import { renderApp } from './support/render-app';

jest.mock('expo-web-browser', () => ({
  maybeCompleteAuthSession: jest.fn(),
  openAuthSessionAsync: jest.fn(),
}));

const SERVER = 'https://journal.test';
const TOKEN = 'the-session-token';
const account = { userId: 'u1', handle: 'reader', email: null, passkeyCount: 0, epoch: 'e1' };
const setup = {
  tradeId: 'theirs',
  authorId: 'u2',
  authorHandle: 'author',
  ticker: 'MSFT',
  assetClass: 'stock',
  direction: 'long',
  entry: '50',
  stop: '48',
  targets: [
    { price: '54', weightPct: '60', hit: true },
    { price: '58.5', weightPct: '40', hit: false },
  ],
  priceCurrency: 'USD',
  plannedRR: 2.9,
  state: 'active',
  updatedAt: '2026-03-02T14:00:00.000Z',
};
const syncHead = { protocol: PROTOCOL_VERSION, epoch: 'e1', checkpoint: 'c1', rev: 0, values: [] };
const replies = {
  '/auth/methods': () => ({ email: 'mail', passkey: true, signUp: 'open' }),
  '/auth/email-code': () => ({ delivery: 'mail' }),
  '/auth/verify': () => ({ ...account, token: TOKEN }),
  '/auth/passkey': () => ({ ...account, token: TOKEN }),
  '/account': () => account,
  '/sync/push': ({ trades, values = [] }) => ({
    ...syncHead,
    values,
    accepted: trades.map(({ id }) => ({ id, missing: [] })),
    refused: [],
    receipt: null,
  }),
  '/sync/pull': () => ({ ...syncHead, trades: [], hasMore: false }),
  '/feed': () => ({ setups: [setup], next: null }),
};

let requests = [];
const sentTo = (path) => requests.filter(({ url }) => url === path);
beforeEach(() => (requests = []));
axios.defaults.adapter = async (config) => {
  const body = config.data && JSON.parse(config.data);
  requests.push({ ...config, body });
  return { status: 200, headers: {}, data: replies[config.url](body) };
};

async function press(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
  // Long enough for sync to start.
  await act(() => jest.advanceTimersByTimeAsync(1000));
}
const type = async (testId, text) => fireEvent.changeText(await screen.findByTestId(testId), text);

async function openSignIn(journal) {
  await renderApp('/settings', { journal });
  fireEvent.press(await screen.findByRole('switch', { name: 'Sync' }));
  await type('server-address', 'journal.test');
  await press('Connect');
}

async function enterCode() {
  await type('sign-in-email', 'reader@example.com');
  await press('Send code');
  await type('sign-in-code', '123456');
  await press('Sign in');
}

test('acceptance 11: turning sync on uploads a trade with no publish mark', async () => {
  await openSignIn(backupOf(plannedTrade()));
  await enterCode();
  await press('Add to my account');
  await screen.findByText('Up to date');

  expect(screen).toHavePathname('/settings');
  const [push] = sentTo('/sync/push');
  expect([push.baseURL, push.headers.Authorization]).toEqual([SERVER, `Bearer ${TOKEN}`]);
  expect(push.body.trades).toMatchObject([{ id: 't1', records: [{ type: 'plan' }] }]);
  expect(SecureStore.getItem('session')).toContain(TOKEN);
  expect(preferenceStorage().getString('account')).not.toContain(TOKEN);
});

test('acceptance 9: Clone opens a new Planned trade, sized by the user’s own settings', async () => {
  await openSignIn(backupOf());
  await act(() => changeSettings({ accountSize: '25000' }));
  await enterCode();
  await screen.findByText('Up to date');
  fireEvent.press(screen.getByLabelText('Feed'));
  await screen.findByText('54.00');
  await press('Clone');

  await waitFor(() => expect(screen).toHavePathname('/editor'));
  expect(await screen.findByTestId('readout-quantity')).toHaveTextContent(/^125/);
  const [{ id }] = currentJournal().state.getState().open;
  expect(currentJournal().view(id).trade).toMatchObject({
    state: 'planned',
    riskAmount: '250',
    isPublic: false,
    clonedFromId: 'theirs',
    targets: [{ hitAt: null }, { hitAt: null }],
  });
});

test('a passkey returns through the app’s scheme, and proves the code with its PKCE verifier', async () => {
  const sha256 = (text, encoding) => createHash('sha256').update(text).digest(encoding);
  jest.spyOn(Crypto, 'digestStringAsync').mockImplementation(async (_, text) => sha256(text, 'base64'));
  openAuthSessionAsync.mockImplementation(async (page, returnUrl) => ({
    type: 'success',
    url: `${returnUrl}?code=one-time&state=${new URL(page).searchParams.get('state')}`,
  }));
  await openSignIn(backupOf());
  await press('Use a passkey');
  await screen.findByText('Up to date');

  const page = new URL(openAuthSessionAsync.mock.calls[0][0]);
  const [{ body }] = sentTo('/auth/passkey');
  expect([page.origin + page.pathname, body.code]).toEqual([`${SERVER}/auth/passkey/page`, 'one-time']);
  expect(Object.fromEntries(page.searchParams)).toMatchObject({
    redirect_uri: 'tradeplanningjournal://sign-in',
    code_challenge: sha256(body.codeVerifier, 'base64url'),
  });
});
