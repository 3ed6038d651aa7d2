import { useState, type ReactElement } from 'react';

import { MenuRow } from '@/components/MenuRow';
import { PickerSheet } from '@/components/PickerSheet';
import type { Layer } from '@/layers/layerTypes';

const NO_LABELS = { value: '', label: 'No labels' };

interface LabelFieldRowProps {
  layer: Layer;
  onChange: (labelKey: string | null) => void;
}

export function LabelFieldRow({ layer, onChange }: LabelFieldRowProps): ReactElement {
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const fields = layer.content.labelFields.map(({ key, title }) => ({ value: key, label: title }));
  const selected = fields.find(({ value }) => value === layer.settings.labelKey) ?? NO_LABELS;
  return (
    <>
      <MenuRow
        icon="text"
        title="Labels"
        subtitle={selected.label}
        onPress={() => setIsPickerVisible(true)}
      />
      <PickerSheet
        title="Label with"
        isVisible={isPickerVisible}
        options={[NO_LABELS, ...fields]}
        selectedValue={selected.value}
        onSelect={(value) => onChange(value === NO_LABELS.value ? null : value)}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
