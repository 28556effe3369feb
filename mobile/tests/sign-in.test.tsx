// The server here is a stand-in that gives fixed replies. The real one is driven by e2e/sign-in.e2e.ts.
import axios from 'axios';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { renderApp } from './support/render-app';

const replies = {
  '/auth/methods': { email: 'mail', passkey: false, signUp: 'open' },
  '/auth/email-code': { delivery: 'mail' },
};
const called = [];
axios.defaults.adapter = async ({ baseURL, url }) => {
  called.push(baseURL + url);
  return url in replies
    ? { status: 200, headers: {}, data: replies[url] }
    : { status: 400, headers: {}, data: { error: { code: 'sign_in_failed', message: '' } } };
};

async function typeAndSubmit(testId, text) {
  const field = await screen.findByTestId(testId);
  fireEvent.changeText(field, text);
  await act(async () => fireEvent(field, 'submitEditing'));
}

test('a release build takes only an https:// address, and the keyboard alone submits each step', async () => {
  await renderApp('/sign-in');
  await screen.findByTestId('server-address');
  const release = jest.replaceProperty(globalThis, '__DEV__', false);
  await typeAndSubmit('server-address', 'http://192.168.1.20:8080');
  release.restore();
  await screen.findByText(/^Use an https:\/\/ address/);
  expect(called).toEqual([]);

  await typeAndSubmit('server-address', 'journal.test');
  await typeAndSubmit('sign-in-email', 'trader@example.com');
  expect((await screen.findByTestId('sign-in-code')).props.returnKeyType).toBe('done');
  await typeAndSubmit('sign-in-code', '123456');
  await screen.findByText(/^That code is wrong/);
  expect(called.at(-1)).toBe('https://journal.test/auth/verify');
});
