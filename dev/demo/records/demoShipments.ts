import { getCalendarDay } from '@/domain/calendarDays';
import type { Shipment, Stack } from '@/domain/records';
import { createShipmentLine } from '@/domain/shipments';

import type { SeedContext } from '../seedTeam';
import { createMetadata, getDemoId } from './demoMetadata';

// prettier-ignore
const LOADS = [
  { daysAgo: 31, author: 'owner', plate: '14 AK 218', destination: 'Bolu main depot', stackNumbers: ['E-1', 'E-2', 'E-5'] },
  { daysAgo: 17, author: 'member', plate: '14 DE 907', destination: 'Gerede sawmill', stackNumbers: ['D-1', 'D-4', 'D-6'] },
  { daysAgo: 8, author: 'owner', plate: '67 ZN 452', destination: 'Zonguldak colliery', stackNumbers: ['E-4', 'F-1'] },
  { daysAgo: 3, author: 'member', plate: '81 BC 340', destination: 'Düzce board mill', stackNumbers: ['C-1', 'D-5', 'F-4'] },
  { daysAgo: 1, author: 'owner', plate: '14 DE 907', destination: 'Gerede sawmill', stackNumbers: ['A-1', 'A-3', 'C-2'] },
] as const;

export function createDemoShipments(context: SeedContext, stacks: Stack[]): Shipment[] {
  return LOADS.map(({ daysAgo, author, plate, destination, stackNumbers }, index) => {
    const metadata = createMetadata(context, {
      id: getDemoId(`shipment ${index}`),
      author,
      daysAgo,
    });
    const loadedNumbers = new Set<string>(stackNumbers);
    return {
      ...metadata,
      date: getCalendarDay(metadata.createdAt),
      plate,
      destination,
      lines: stacks
        .filter(({ number }) => loadedNumbers.has(number))
        .map((stack) => createShipmentLine(stack, metadata.createdAt)),
    };
  });
}
