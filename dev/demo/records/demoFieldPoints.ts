import type { FieldPoint } from '@/domain/records';

import { toCoordinates } from '../district/grid';
import { getRoadsidePoint } from '../district/roads';
import type { SeedContext } from '../seedTeam';
import { createMetadata, getDemoId } from './demoMetadata';

// prettier-ignore
const POINTS = [
  { label: 'Blocked culvert', note: 'Water crosses the road after rain. Clear it before the next load.', point: getRoadsidePoint(108, 0.5), author: 'member', daysAgo: 2 },
  { label: 'Truck turning place', note: 'Room for a truck with a trailer.', point: getRoadsidePoint(116, 0.7), author: 'owner', daysAgo: 26 },
  { label: 'Windthrow', note: 'About 15 firs down. Check for bark beetle.', point: [3.45, 3.4], author: 'owner', daysAgo: 5 },
  { label: 'Spring', note: '', point: [1.75, 1.45], author: 'member', daysAgo: 38 },
] as const;

export function createDemoFieldPoints(context: SeedContext): FieldPoint[] {
  return POINTS.map(({ label, note, point, author, daysAgo }) => ({
    ...createMetadata(context, { id: getDemoId(`point ${label}`), author, daysAgo }),
    label,
    note,
    position: { ...toCoordinates(point), accuracyM: 5 },
  }));
}
