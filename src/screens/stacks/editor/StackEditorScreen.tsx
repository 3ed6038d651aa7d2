import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import type { TeamScreenProps } from '@/app/routes';
import { Button, ButtonRow } from '@/components/Button';
import { FormBody } from '@/components/FormBody';
import { PositionField } from '@/components/map/PositionField';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { LIMITS } from '@/domain/limits';
import { describeShipment } from '@/domain/shipments';
import { useConfirm } from '@/hooks/useFeedback';
import { useRecordCollection } from '@/hooks/useRecords';
import { useStackAssignments } from '@/hooks/useStackAssignments';
import { DISCARD_CONFIRMATION, useUnsavedChangesPrompt } from '@/hooks/useUnsavedChangesPrompt';
import { NEW_STACK_DRAFT_ID } from '@/store/stackDraftStore';

import { DescriptionCard } from './DescriptionCard';
import { DimensionsCard } from './DimensionsCard';
import { IdentityCard } from './IdentityCard';
import { LogPiecesCard } from './LogPiecesCard';
import { useStackDraft } from './useStackDraft';
import { useStackForm, type StackForm } from './useStackForm';
import { VolumePreview } from './VolumePreview';

export function StackEditorScreen({
  navigation,
  route,
}: TeamScreenProps<'StackEditor'>): ReactElement {
  const { stackId, compartmentCode = '' } = route.params ?? {};
  const stacks = useRecordCollection('stacks');
  const savedStack = stackId === undefined ? undefined : stacks.get(stackId);
  const assignments = useStackAssignments();
  const shipment = savedStack && assignments.get(savedStack.id);
  const { form, measurement, saveStack, startNextStack } = useStackForm(
    savedStack,
    compartmentCode,
  );
  const { isRestored, discardDraft } = useStackDraft(stackId ?? NEW_STACK_DRAFT_ID, form);
  const allowLeaving = useUnsavedChangesPrompt(form.dirty, discardDraft);
  const confirm = useConfirm();
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const dimensionsTop = useRef(0);
  const { values } = form;

  function scrollToError({
    number,
    compartmentCode,
    note,
    ...dimensionErrors
  }: StackForm['errors']): void {
    if (number || compartmentCode) scrollView.current?.scrollTo({ y: 0 });
    else if (Object.keys(dimensionErrors).length > 0)
      scrollView.current?.scrollTo({ y: dimensionsTop.current });
    else if (note) scrollView.current?.scrollToEnd();
  }

  async function saveAndRun(onSaved: () => void): Promise<void> {
    if (!(await saveStack())) return scrollToError(await form.validateForm());
    scrollView.current?.scrollTo({ y: 0 });
    discardDraft();
    onSaved();
  }

  function closeEditor(): void {
    allowLeaving();
    navigation.goBack();
  }

  async function startOver(): Promise<void> {
    if (!(await confirm(DISCARD_CONFIRMATION))) return;
    discardDraft();
    form.resetForm();
  }

  function suggestCompartment(code: string): void {
    if (code.length > LIMITS.maxCodeLength) return;
    void form.setValues((current) => ({
      ...current,
      compartmentCode: current.compartmentCode || code,
    }));
  }

  const saveButton = (
    <Button label="Save" isBusy={form.isSubmitting} onPress={() => saveAndRun(closeEditor)} />
  );

  return (
    <Screen>
      <ScreenHeader
        overline={values.compartmentCode ? `Compartment ${values.compartmentCode}` : 'Stacks'}
        title={savedStack ? `Edit ${savedStack.number}` : 'New stack'}
        onBack={navigation.goBack}
      />
      <FormBody
        scrollRef={scrollView}
        footer={
          <>
            <VolumePreview measurement={measurement} />
            {savedStack ? (
              saveButton
            ) : (
              <ButtonRow>
                <Button
                  label="Save and next"
                  variant="secondary"
                  // The second tap of a double tap would report the next, empty stack as not saved.
                  isDisabled={form.isSubmitting || !form.dirty}
                  onPress={() => saveAndRun(startNextStack)}
                />
                {saveButton}
              </ButtonRow>
            )}
          </>
        }
      >
        {isRestored && (
          <Notice
            tone="blue"
            message="Your unfinished entries were restored."
            action={{ label: 'Start over', onPress: startOver }}
          />
        )}
        {shipment && (
          <Notice
            tone="amber"
            title="This stack is already shipped"
            message={`Its shipment (${describeShipment(shipment)}) keeps the figures it was loaded with.`}
          />
        )}
        <IdentityCard form={form} />
        <View
          onLayout={({ nativeEvent }) => {
            dimensionsTop.current = nativeEvent.layout.y;
          }}
        >
          {values.productType === 'log' ? (
            <LogPiecesCard form={form} />
          ) : (
            <DimensionsCard form={form} />
          )}
        </View>
        <PositionField
          // A new key ends a capture that is still improving when "Save and next" is pressed.
          key={form.initialValues.number}
          position={values.position}
          onChange={(position) => form.setFieldValue('position', position)}
          onContainingFeature={suggestCompartment}
        />
        <DescriptionCard form={form} />
      </FormBody>
    </Screen>
  );
}
