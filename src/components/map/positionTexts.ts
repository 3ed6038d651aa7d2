import { formatDistance } from '@/domain/geodesy';
import type { Coordinates, Position } from '@/domain/records';
import type { LocationAccess } from '@/services/location';

interface AccessProblem {
  title: string;
  remedy: string;
}

const ACCESS_PROBLEMS: Partial<Record<LocationAccess, AccessProblem>> = {
  denied: { title: 'Location permission needed', remedy: 'Tap to allow it.' },
  blocked: { title: 'Location permission needed', remedy: 'Tap to allow it in Settings.' },
  servicesOff: { title: 'Location is switched off', remedy: 'Switch it on, then tap here.' },
};

export function getAccessProblem(access: LocationAccess | null): AccessProblem | undefined {
  return access === null ? undefined : ACCESS_PROBLEMS[access];
}

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** Formats as "±4 m". A position chosen on the map has no accuracy. */
export function formatAccuracy({ accuracyM }: Position): string | null {
  return accuracyM === null ? null : `±${formatDistance(Math.max(1, accuracyM))}`;
}
