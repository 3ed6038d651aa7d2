import type { ReactElement } from 'react';

import type { TeamScreenProps } from '@/app/routes';
import { MissingRecordScreen } from '@/components/MissingRecordScreen';
import { useToast } from '@/hooks/useFeedback';
import { useRecord } from '@/hooks/useRecords';
import { useTeamSession } from '@/hooks/useTeamSession';

import { FieldPointForm } from './FieldPointForm';

export function FieldPointEditorScreen({
  navigation,
  route: { params },
}: TeamScreenProps<'FieldPointEditor'>): ReactElement {
  const { records } = useTeamSession();
  const toast = useToast();
  const point = useRecord(
    'fieldPoints',
    'fieldPointId' in params ? params.fieldPointId : undefined,
  );

  if ('position' in params) {
    return (
      <FieldPointForm
        title="New field point"
        hint="You can add photos after saving."
        initialValues={{ label: '', note: '', position: params.position }}
        savePoint={(fields) => records.createRecord('fieldPoints', fields)}
        onSaved={({ id }) => {
          navigation.replace('FieldPointDetail', { fieldPointId: id });
          toast.showSuccess('Field point saved');
        }}
      />
    );
  }
  if (!point) return <MissingRecordScreen recordName="field point" />;
  return (
    <FieldPointForm
      title="Edit field point"
      initialValues={{ label: point.label, note: point.note, position: point.position }}
      savePoint={(fields) => records.updateRecord('fieldPoints', point.id, fields)}
      onSaved={() => {
        navigation.goBack();
        toast.showSuccess('Field point saved');
      }}
    />
  );
}
