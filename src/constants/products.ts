import type { ProductType } from '@/domain/records';

import type { Tone } from './theme';

export const PRODUCT_LABELS: Record<ProductType, string> = {
  firewood: 'Firewood',
  log: 'Logs',
  pulpwood: 'Pulpwood',
  mineProp: 'Mine props',
  industrialOther: 'Other stacked',
};

export const PRODUCT_TONES: Record<ProductType, Tone> = {
  firewood: 'amber',
  log: 'green',
  pulpwood: 'blue',
  mineProp: 'violet',
  industrialOther: 'neutral',
};

/** Saturated colours for map markers and charts. */
export const PRODUCT_COLORS: Record<ProductType, string> = {
  firewood: '#D97706',
  log: '#059669',
  pulpwood: '#2563EB',
  mineProp: '#7C3AED',
  industrialOther: '#4B5563',
};
