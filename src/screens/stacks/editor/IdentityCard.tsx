import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { CompartmentPicker } from '@/components/CompartmentPicker';
import { getFieldProps } from '@/components/getFieldProps';
import { PRODUCT_ICONS } from '@/components/productIcons';
import { SelectField } from '@/components/SelectField';
import { VoiceButton } from '@/components/voice/VoiceButton';
import { SpokenField } from '@/components/SpokenField';
import { PRODUCT_LABELS } from '@/constants/products';
import { SPACING } from '@/constants/theme';
import { PRODUCT_TYPES } from '@/domain/records';
import { useCompartments } from '@/hooks/useCompartments';

import type { StackForm } from './useStackForm';

export function IdentityCard({ form }: { form: StackForm }): ReactElement {
  const compartments = useCompartments();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const compartment = getFieldProps(form, 'compartmentCode');

  function selectSpokenProduct(label: string): void {
    const productType = PRODUCT_TYPES.find((type) => PRODUCT_LABELS[type] === label);
    if (productType) void form.setFieldValue('productType', productType);
  }

  return (
    <Card>
      <View style={styles.row}>
        <SpokenField
          form={form}
          name="number"
          label="Stack number"
          input={{ kind: 'code' }}
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="done"
          style={styles.column}
        />
        <SelectField
          label="Compartment"
          value={compartment.value}
          error={compartment.error}
          onPress={() => setIsPickerVisible(true)}
          style={styles.column}
          accessory={
            <VoiceButton
              fieldLabel="Compartment"
              input={{ kind: 'option', options: compartments.active.map(({ code }) => code) }}
              onValue={compartment.onChangeText}
            />
          }
        />
      </View>
      <View style={styles.product}>
        <AppText variant="label">Product</AppText>
        <View style={styles.chips}>
          {PRODUCT_TYPES.map((productType) => (
            <Chip
              key={productType}
              label={PRODUCT_LABELS[productType]}
              icon={PRODUCT_ICONS[productType]}
              isSelected={productType === form.values.productType}
              onPress={() => form.setFieldValue('productType', productType)}
              style={styles.chip}
            />
          ))}
          <VoiceButton
            fieldLabel="Product"
            input={{ kind: 'option', options: Object.values(PRODUCT_LABELS) }}
            onValue={selectSpokenProduct}
          />
        </View>
      </View>
      <CompartmentPicker
        isVisible={isPickerVisible}
        selectedCode={compartment.value}
        onSelect={compartment.onChangeText}
        onClose={() => setIsPickerVisible(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  column: { flex: 1 },
  chip: { flexGrow: 1, gap: SPACING.xs, paddingHorizontal: SPACING.sm },
  product: { gap: 6 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
