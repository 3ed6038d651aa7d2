import type { IconName } from '@/components/Icon';

export const SHIPMENT_ICON: IconName = { material: 'truck-delivery-outline' };
