import type { Position } from '@/domain/records';

import { toCoordinates } from './grid';

/** In compartment 112, near the main road. */
export const DEMO_USER_POSITION: Position = { ...toCoordinates([1.42, 2.52]), accuracyM: 4 };
