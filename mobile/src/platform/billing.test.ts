import { expect, test } from 'vitest';
import { localBilling } from './billing';

test('local billing answers every call with its fixed entitlements', async () => {
  const billing = localBilling(['supporter']);
  const fixed = new Set(['supporter']);

  expect(await billing.purchase('yearly')).toEqual(fixed);
  expect(await billing.restore()).toEqual(fixed);
  expect(await billing.getEntitlements()).toEqual(fixed);
});
