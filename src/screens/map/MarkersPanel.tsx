import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { Divider } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { MenuRow, type MenuRowProps } from '@/components/MenuRow';
import { PRODUCT_ICONS } from '@/components/productIcons';
import { PRODUCT_LABELS, PRODUCT_TONES } from '@/constants/products';
import { formatVolume, joinLabels } from '@/domain/format';
import type { FieldPoint, Stack } from '@/domain/records';
import { sortNaturally } from '@/domain/text';
import { useRecordCollection } from '@/hooks/useRecords';

import type { MarkerReference } from './findPressTarget';
import { MapPanel } from './MapPanel';
import { useOpenMarker } from './useOpenMarker';

interface MarkersPanelProps {
  markers: MarkerReference[];
  onClose: () => void;
}

function describeRecord(record: Stack | FieldPoint): MenuRowProps {
  if ('label' in record) return { title: record.label, subtitle: 'Field point', icon: 'flag' };
  return {
    title: record.number,
    subtitle: joinLabels(record.species, PRODUCT_LABELS[record.productType]),
    icon: PRODUCT_ICONS[record.productType],
    tone: PRODUCT_TONES[record.productType],
    accessory: <Figure value={formatVolume(record.volumeM3)} unit="m³" />,
  };
}

/** Lists the markers that lie on top of each other, as the stacks of one landing do. */
export function MarkersPanel({ markers, onClose }: MarkersPanelProps): ReactElement {
  const openMarker = useOpenMarker();
  const collections = {
    stacks: useRecordCollection('stacks'),
    fieldPoints: useRecordCollection('fieldPoints'),
  };
  const rows = markers.flatMap((marker) => {
    const record = collections[marker.collection].get(marker.id);
    return record && !record.deleted ? { marker, content: describeRecord(record) } : [];
  });

  return (
    <MapPanel title={`${rows.length} at this spot`} onClose={onClose}>
      <FlatList
        data={sortNaturally(rows, ({ content }) => content.title)}
        keyExtractor={({ marker }) => marker.id}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <MenuRow {...item.content} onPress={() => openMarker(item.marker)} />
        )}
      />
    </MapPanel>
  );
}
