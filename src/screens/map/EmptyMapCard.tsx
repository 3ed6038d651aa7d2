import type { ReactElement } from 'react';

import { ListCard } from '@/components/ListCard';
import { SHADOWS } from '@/constants/theme';
import { useLayerSelector } from '@/hooks/useLayers';
import { useRecords } from '@/hooks/useRecords';

import { usePickLayerFile } from './import/usePickLayerFile';

/** Offers a first step. It renders nothing once the map has a layer or a marker. */
export function EmptyMapCard(): ReactElement | null {
  const stacks = useRecords('stacks');
  const fieldPoints = useRecords('fieldPoints');
  const mayHaveLayer = useLayerSelector(
    ({ isLoaded, layers, importState }) =>
      !isLoaded || layers.length > 0 || importState.status === 'importing',
  );
  const pickLayerFile = usePickLayerFile();
  if (mayHaveLayer || fieldPoints.length > 0 || stacks.some(({ position }) => position))
    return null;

  return (
    <ListCard
      icon="layers-outline"
      title="Import your first layer"
      subtitle="Open a KML or KMZ file. Stacks with a position appear here too."
      onPress={pickLayerFile}
      style={SHADOWS.floating}
    />
  );
}
