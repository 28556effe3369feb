import { expect, test } from 'vitest';
import { allowedEvent } from './crash-event';

const bundle = `entry-${'0a'.repeat(16)}.js`;

test('only the type, frames, version and trade id are kept', () => {
  const frame = { function: 'closeTrade', lineno: 12, colno: 34 };
  const event = allowedEvent({
    event_id: 'e1',
    timestamp: 5,
    release: '1.0.0',
    message: 'stop 48.17',
    request: { url: 'https://journal.example.com/trader/someone' },
    breadcrumbs: [{ message: 'entry 50.31' }],
    extra: { __serialized__: { accountSize: '73219' } },
    contexts: { device: { name: 'My phone' } },
    user: { email: 'trader@example.com' },
    tags: { tradeId: 't1', ticker: 'AAPL' },
    exception: {
      values: [
        {
          type: 'RangeError',
          value: 'Cannot sell 25 of 20',
          mechanism: { type: 'generic', data: { note: 'Sold in a panic' } },
          stacktrace: {
            frames: [
              { ...frame, filename: `https://journal.example.com/_expo/${bundle}`, vars: { price: 54 } },
            ],
          },
        },
      ],
    },
  });

  expect(event).toEqual({
    event_id: 'e1',
    timestamp: 5,
    platform: 'javascript',
    release: '1.0.0',
    tags: { tradeId: 't1' },
    exception: {
      values: [{ type: 'RangeError', stacktrace: { frames: [{ ...frame, filename: `app:///${bundle}` }] } }],
    },
  });
});

test('text that passed for a type or a frame is dropped', () => {
  const frames = [
    { function: 'sold', filename: 'https://broker.example.com/order', lineno: 54, colno: 20 },
    { function: 'bought at 50.31', filename: 'app:///main.jsbundle', lineno: 1, colno: 900 },
  ];
  const event = allowedEvent({ exception: { values: [{ type: 'Lost 1200', stacktrace: { frames } }] } });

  expect(event.exception.values).toEqual([
    {
      type: 'Error',
      stacktrace: { frames: [{ function: '?', filename: 'app:///main.jsbundle', lineno: 1, colno: 900 }] },
    },
  ]);
});
