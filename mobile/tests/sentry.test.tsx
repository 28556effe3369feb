// In a file of its own: outside Hermes, Sentry replaces the global Promise.
import { flush } from '@sentry/react-native';
import { startSentry } from '@/platform/sentry';

test('an unhandled error is sent as its type and frames alone', async () => {
  const sent = [];
  global.fetch = async (_url, { body }) => {
    sent.push(body);
    return { status: 200, headers: new Map() };
  };
  let handler = () => {};
  global.ErrorUtils = { getGlobalHandler: () => handler, setGlobalHandler: (next) => (handler = next) };
  startSentry('https://key@collector.invalid/1', '1.2.3');

  const error = new TypeError('Stop at 58.2467');
  error.stack = 'TypeError: Stop at 58.2467\n    at closeTrade (address at /data/app/main.jsbundle:1:4321)';
  await handler(error, true);
  await flush();

  expect(sent).toHaveLength(1);
  expect(sent[0]).not.toContain('58.2467');
  expect(JSON.parse(sent[0].split('\n')[2])).toMatchObject({
    release: '1.2.3',
    exception: {
      values: [{ type: 'TypeError', stacktrace: { frames: [{ function: 'closeTrade', colno: 4321 }] } }],
    },
  });
});
