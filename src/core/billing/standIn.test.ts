import { createMemoryRepositories } from '../storage/memory';
import { createStandInBilling, STAND_IN_MODES, type StandInMode } from './standIn';

const BOUGHT = { premium: true, verifiedAt: '2026-01-01T00:00:00.000Z' };
const NOW = '2026-06-01T12:00:00.000Z';

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));

async function setUp(storeMode: StandInMode, { online = true, cached = null } = {}) {
  const { entitlement } = createMemoryRepositories();
  if (cached) await entitlement.save(cached);
  const mode = jest.fn(() => storeMode);
  return { billing: createStandInBilling({ entitlement, isOnline: async () => online, mode }), entitlement, mode };
}

it('offers a product that says it takes no payment', async () => {
  const { billing } = await setUp('succeed');
  expect(await billing.getProduct()).toMatchObject({ title: expect.stringContaining('no payment'), price: '£0.00' });
});

it('grants premium on a purchase, and caches it', async () => {
  const { billing, entitlement } = await setUp('succeed');
  expect(await billing.isPremium()).toBe(false);
  expect(await billing.buy()).toBe('premium');
  expect(await entitlement.load()).toEqual({ premium: true, verifiedAt: NOW });
  expect(await billing.isPremium()).toBe(true);
});

it.each([
  ['made on another phone', 'owned', null],
  ['made on this one', 'succeed', BOUGHT],
])('restores a purchase %s', async (_, mode, cached) => {
  const { billing, entitlement } = await setUp(mode, { cached });
  expect(await billing.restore()).toBe('premium');
  expect(await entitlement.load()).toEqual({ premium: true, verifiedAt: NOW });
});

it('has nothing to restore before a purchase', async () => {
  const { billing, entitlement } = await setUp('succeed');
  expect(await billing.restore()).toBe('nothingToRestore');
  expect(await entitlement.load()).toBeNull();
});

describe.each([
  ['cancel', 'cancelled'],
  ['fail', 'failed'],
  ['unreachable', 'unreachable'],
])('set to %s', (mode, outcome) => {
  it.each([null, BOUGHT])('changes nothing when the cache holds %j', async cached => {
    const { billing, entitlement } = await setUp(mode, { cached });
    expect([await billing.buy(), await billing.restore()]).toEqual([outcome, outcome]);
    expect(await billing.isPremium()).toBe(cached !== null);
    expect(await entitlement.load()).toEqual(cached);
  });
});

it.each(STAND_IN_MODES)('offline, trusts the cache and never asks a store set to %s', async storeMode => {
  const { billing, entitlement, mode } = await setUp(storeMode, { online: false, cached: BOUGHT });
  expect([await billing.buy(), await billing.restore()]).toEqual(['unreachable', 'unreachable']);
  expect(await billing.isPremium()).toBe(true);
  expect(await entitlement.load()).toEqual(BOUGHT);
  expect(mode).not.toHaveBeenCalled();
});

it('withdraws a refunded purchase at the next check', async () => {
  const { billing, entitlement } = await setUp('refunded', { cached: BOUGHT });
  expect(await billing.isPremium()).toBe(false);
  expect(await entitlement.load()).toEqual({ premium: false, verifiedAt: NOW });
  expect(await billing.restore()).toBe('nothingToRestore');
});

it('reports a purchase that could not be cached as failed', async () => {
  const { billing, entitlement } = await setUp('succeed');
  jest.spyOn(entitlement, 'save').mockRejectedValue(new Error('disk full'));
  expect(await billing.buy()).toBe('failed');
  expect(await billing.isPremium()).toBe(false);
});
