import { useMemo, useState, type ReactElement } from 'react';

import { Card } from '@/components/Card';
import { PickerSheet } from '@/components/PickerSheet';
import { SelectField } from '@/components/SelectField';
import { VoiceButton } from '@/components/voice/VoiceButton';
import { SpokenField } from '@/components/SpokenField';
import { MATERIAL_TYPES, QUALITY_CLASSES, SPECIES } from '@/constants/pickLists';
import { LIMITS } from '@/domain/limits';
import { listDistinctValues, sortNaturally } from '@/domain/text';
import { useRecords } from '@/hooks/useRecords';

import type { StackForm } from './useStackForm';

const PICK_LISTS = {
  species: { label: 'Species', standardValues: SPECIES },
  materialType: { label: 'Material', standardValues: MATERIAL_TYPES },
  qualityClass: { label: 'Class', standardValues: QUALITY_CLASSES },
} as const;

export function DescriptionCard({ form }: { form: StackForm }): ReactElement {
  return (
    <Card title="Description">
      <PickListField form={form} name="species" />
      <PickListField form={form} name="materialType" />
      <PickListField form={form} name="qualityClass" />
      <SpokenField
        form={form}
        name="note"
        label="Note"
        placeholder="Optional"
        input={{ kind: 'dictation' }}
        multiline
      />
    </Card>
  );
}

function PickListField({
  form,
  name,
}: {
  form: StackForm;
  name: keyof typeof PICK_LISTS;
}): ReactElement {
  const { label, standardValues } = PICK_LISTS[name];
  const stacks = useRecords('stacks');
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const value = form.values[name];
  const options = useMemo(() => {
    const usedValues = sortNaturally(new Set(stacks.map((stack) => stack[name])), String);
    return listDistinctValues([...usedValues, ...standardValues, value]);
  }, [stacks, name, standardValues, value]);

  function selectValue(selectedValue: string): void {
    void form.setFieldValue(name, selectedValue);
  }

  return (
    <>
      <SelectField
        label={label}
        value={value}
        onPress={() => setIsPickerVisible(true)}
        accessory={
          <VoiceButton
            fieldLabel={label}
            input={{ kind: 'option', options }}
            onValue={selectValue}
          />
        }
      />
      <PickerSheet
        title={label}
        isVisible={isPickerVisible}
        options={[
          ...options.map((option) => ({ value: option, label: option })),
          ...(value === '' ? [] : [{ value: '', label: 'None' }]),
        ]}
        selectedValue={value}
        customValue={{ maxLength: LIMITS.maxNameLength, onAdd: selectValue }}
        onSelect={selectValue}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
