import { PRODUCT_TYPES, type StackedProductType } from '@/domain/records';

export const STACKED_PRODUCT_TYPES = PRODUCT_TYPES.filter((productType) => productType !== 'log');

export function mapStackedProducts<Value>(
  getValue: (productType: StackedProductType) => Value,
): Record<StackedProductType, Value> {
  return {
    firewood: getValue('firewood'),
    pulpwood: getValue('pulpwood'),
    mineProp: getValue('mineProp'),
    industrialOther: getValue('industrialOther'),
  };
}

/** Shows at least two decimals, so that factors line up, and never rounds. */
export function formatFactor(m3PerSter: number): string {
  const paddedText = m3PerSter.toFixed(2);
  return Number(paddedText) === m3PerSter ? paddedText : String(m3PerSter);
}
