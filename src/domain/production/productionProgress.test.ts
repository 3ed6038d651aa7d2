import { calculateBreakdown, calculateProgress } from './productionProgress';

const STACKS = [
  { id: 'logs', productType: 'log', volumeSter: null, volumeM3: 0.1 },
  { id: 'shippedLogs', productType: 'log', volumeSter: null, volumeM3: 0.2 },
  { id: 'firewood', productType: 'firewood', volumeSter: 3, volumeM3: 1.95 },
];
const ASSIGNMENTS = new Map([['shippedLogs', { id: 'shipment' }]]);

test.each([
  [1.95, 6, 32, 4.05],
  [0.29, 1, 29, 0.71],
  [5.999, 6, 99, 0.001],
  [7.5, 6, 125, -1.5],
])('%p of %p m³ is %p percent with %p m³ remaining', (produced, target, percent, remainingM3) => {
  expect(calculateProgress(produced, target)).toMatchObject({ percent, remainingM3 });
});

test('breaks production down by product', () => {
  expect(calculateBreakdown(STACKS, ASSIGNMENTS).byProduct).toMatchObject([
    { productType: 'firewood', stackCount: 1, volumeM3: 1.95 },
    { productType: 'log', stackCount: 2, volumeM3: 0.3 },
  ]);
});

test('breaks production down by status', () => {
  expect(calculateBreakdown(STACKS, ASSIGNMENTS).byStatus).toMatchObject({
    inStock: { stackCount: 2, volumeM3: 2.05 },
    shipped: { stackCount: 1, volumeM3: 0.2 },
  });
});
