import { expect, test } from 'vitest';
import { createLocalEntitlements, entitlements } from '@/services/entitlements';

test('the local entitlements are active until toggled off', async () => {
  expect(await entitlements.isActive()).toBe(true);
  entitlements.setActive(false);
  expect(await entitlements.isActive()).toBe(false);
});

test('restoring brings back a purchase, and nothing without one', async () => {
  const local = createLocalEntitlements();
  local.setActive(false);
  expect(await local.restore()).toBe(false);
  expect(await local.purchase()).toBe(true);
  local.setActive(false);
  expect(await local.restore()).toBe(true);
  expect(await local.isActive()).toBe(true);
});
