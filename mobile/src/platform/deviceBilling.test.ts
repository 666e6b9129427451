import { createDeviceBilling } from './deviceBilling';

const MONTHLY = { displayPrice: '4,99 €', priceMicros: 4_990_000, period: 'P1M', cycleCount: 0 };
const YEARLY = { displayPrice: '39,99 €', priceMicros: 39_990_000, period: 'P1Y', cycleCount: 0 };
const FREE_WEEK = { displayPrice: 'Free', priceMicros: 0, period: 'P1W', cycleCount: 1 };
const DISCOUNTED_MONTH = { ...MONTHLY, priceMicros: 990_000, cycleCount: 1 };

const createOffer = (offerId, ...phases) => ({ offerId, productId: 'product', phases });

function createBilling(...offers) {
  const nativeModule = {
    getOffers: async () => offers,
    purchase: jest.fn(async () => ({ status: 'purchased', purchaseId: '1000' })),
    getPurchaseIds: async () => ['1000', '1000', '2000'],
    syncPurchases: jest.fn(),
  };
  return { billing: createDeviceBilling(nativeModule), nativeModule };
}

describe('getPlans', () => {
  it('lists the yearly plan first, at the store’s localised prices', async () => {
    const { billing } = createBilling(createOffer('monthly', MONTHLY), createOffer('yearly', YEARLY));

    expect(await billing.getPlans()).toEqual([
      { id: 'yearly', displayPrice: '39,99 €', priceMicros: 39_990_000, trial: null },
      { id: 'monthly', displayPrice: '4,99 €', priceMicros: 4_990_000, trial: null },
    ]);
  });

  it.each([
    { period: 'P3D', cycleCount: 1, expected: { count: 3, unit: 'day' } },
    { period: 'P1W', cycleCount: 2, expected: { count: 14, unit: 'day' } },
    { period: 'P1M', cycleCount: 1, expected: { count: 1, unit: 'month' } },
  ])('reads $cycleCount free periods of $period as a trial', async ({ period, cycleCount, expected }) => {
    const { billing } = createBilling(createOffer('trial', { ...FREE_WEEK, period, cycleCount }, YEARLY));
    expect((await billing.getPlans())[0].trial).toEqual(expected);
  });

  it('rejects when the store lists no monthly or yearly plan', async () => {
    const { billing } = createBilling(createOffer('weekly', { ...MONTHLY, period: 'P1W' }));
    await expect(billing.getPlans()).rejects.toThrow('The store lists no plan');
  });
});

describe('purchase', () => {
  it.each([
    { name: 'the free trial', phases: [FREE_WEEK, MONTHLY], expected: 'special' },
    { name: 'the regular price, not a paid introduction', phases: [DISCOUNTED_MONTH, MONTHLY], expected: 'regular' },
    {
      name: 'the regular price, not three phases',
      phases: [FREE_WEEK, DISCOUNTED_MONTH, MONTHLY],
      expected: 'regular',
    },
  ])('buys $name', async ({ phases, expected }) => {
    const { billing, nativeModule } = createBilling(createOffer('special', ...phases), createOffer('regular', MONTHLY));
    await billing.getPlans();

    await billing.purchase('monthly', 'account-token');
    expect(nativeModule.purchase).toHaveBeenCalledWith('product', expected, 'account-token');
  });

  it('returns a receipt of this platform’s store', async () => {
    const { billing } = createBilling(createOffer('monthly', MONTHLY));
    await billing.getPlans();

    const receipt = { store: 'appStore', purchaseId: '1000' };
    expect(await billing.purchase('monthly', 'account-token')).toEqual({ status: 'purchased', receipt });
  });
});

it('lists each purchase once', async () => {
  const receipts = await createBilling().billing.getStatus();
  expect(receipts.map(({ purchaseId }) => purchaseId)).toEqual(['1000', '2000']);
});

it('synchronises with the store, which can ask for a password, only on restore', async () => {
  const { billing, nativeModule } = createBilling();

  await billing.getStatus();
  expect(nativeModule.syncPurchases).not.toHaveBeenCalled();
  await billing.restore();
  expect(nativeModule.syncPurchases).toHaveBeenCalledTimes(1);
});
