import type { IconName } from '@/components/Icon';
import { PRODUCT_ICONS } from '@/components/productIcons';
import type { CompartmentIndex } from '@/domain/compartments';
import type { UnsyncedRecord } from '@/store/unsyncedRecords';

export function describeRecord(
  { collection, record }: UnsyncedRecord,
  compartments: CompartmentIndex,
): { title: string; icon: IconName } {
  switch (collection) {
    case 'conversionFactors':
      return { title: 'Conversion factors', icon: 'calculator-outline' };
    case 'compartments':
      return { title: `Compartment ${record.code}`, icon: 'grid-outline' };
    case 'stacks':
      return { title: `Stack ${record.number}`, icon: PRODUCT_ICONS[record.productType] };
    case 'shipments':
      return { title: `Shipment ${record.plate}`, icon: { material: 'truck-outline' } };
    case 'tallies':
      return {
        title: `Tally in ${compartments.getCode(record.compartmentId)}`,
        icon: 'clipboard-outline',
      };
    case 'productionTargets':
      return {
        title: `Production target for ${compartments.getCode(record.compartmentId)}`,
        icon: 'trending-up',
      };
    case 'fieldPoints':
      return { title: `Field point ${record.label}`, icon: 'location-outline' };
    case 'photos':
      return { title: 'Photo', icon: 'image-outline' };
  }
}
