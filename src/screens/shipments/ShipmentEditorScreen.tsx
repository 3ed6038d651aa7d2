import { type ReactElement, useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import type { TeamScreenProps } from '@/app/routes';
import { Button, ButtonRow } from '@/components/Button';
import { Card } from '@/components/Card';
import { DateField } from '@/components/DateField';
import { FieldError } from '@/components/FieldFrame';
import { FormBody } from '@/components/FormBody';
import { MissingRecordScreen } from '@/components/MissingRecordScreen';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useRecord } from '@/hooks/useRecords';
import { useUnsavedChangesPrompt } from '@/hooks/useUnsavedChangesPrompt';

import { ChosenStacks } from './ChosenStacks';
import { RecentValueField } from './RecentValueField';
import { SelectionTotals } from './SelectionTotals';
import { StackPickerSheet } from './StackPickerSheet';
import { useShipmentForm } from './useShipmentForm';

export function ShipmentEditorScreen({
  route,
  navigation,
}: TeamScreenProps<'ShipmentEditor'>): ReactElement {
  const { shipmentId, stackId } = route.params ?? {};
  const shipment = useRecord('shipments', shipmentId);
  const isDeleted = shipmentId !== undefined && !shipment;
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const destinationRef = useRef<TextInput>(null);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { form, selection } = useShipmentForm({
    shipment,
    initialStackId: stackId,
    onSaved: closeEditor,
  });
  const allowLeaving = useUnsavedChangesPrompt(form.dirty && !isDeleted);

  function closeEditor(savedShipmentId: string): void {
    allowLeaving();
    if (shipmentId ?? stackId) navigation.goBack();
    else navigation.replace('ShipmentDetail', { shipmentId: savedShipmentId });
  }

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerVisible(true);
  }

  function submitForm(): void {
    if (form.errors.plate ?? form.errors.destination) scrollRef.current?.scrollTo({ y: 0 });
    void form.submitForm();
  }

  if (isDeleted) return <MissingRecordScreen recordName="shipment" />;
  const stacksError = form.submitCount > 0 ? form.getFieldMeta('stackIds').error : undefined;
  return (
    <Screen>
      <ScreenHeader
        overline={shipment?.plate ?? 'Shipments'}
        title={shipment ? 'Edit shipment' : 'New shipment'}
        onBack={navigation.goBack}
      />
      <FormBody
        scrollRef={scrollRef}
        footer={
          <>
            {stacksError !== undefined && <FieldError message={stacksError} />}
            <SelectionTotals {...selection.totals} />
            <ButtonRow>
              <Button variant="secondary" label="Choose stacks" onPress={openPicker} />
              <Button label="Save" isBusy={form.isSubmitting} onPress={submitForm} />
            </ButtonRow>
          </>
        }
      >
        <Card>
          <DateField
            label="Date"
            value={form.values.date}
            onChange={(day) => void form.setFieldValue('date', day)}
          />
          <RecentValueField
            form={form}
            name="plate"
            label="Vehicle plate"
            autoCapitalize="characters"
            enterKeyHint="next"
            onSubmitEditing={() => destinationRef.current?.focus()}
          />
          <RecentValueField
            form={form}
            name="destination"
            label="Destination"
            placeholder="Mill, depot or buyer"
            autoCapitalize="words"
            enterKeyHint="done"
            ref={destinationRef}
          />
        </Card>
        <ChosenStacks selection={selection} />
      </FormBody>
      <StackPickerSheet
        selection={selection}
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
      />
    </Screen>
  );
}
