import type { ProductType } from '@/domain/records';

import type { IconName } from './Icon';

export const PRODUCT_ICONS: Record<ProductType, IconName> = {
  firewood: 'flame',
  log: { material: 'record-circle-outline' },
  pulpwood: 'documents-outline',
  mineProp: { material: 'pickaxe' },
  industrialOther: 'cube-outline',
};
