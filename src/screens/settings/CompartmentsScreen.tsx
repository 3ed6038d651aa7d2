import { useState, type ReactElement } from 'react';

import type { TeamScreenProps } from '@/app/routes';
import { Button } from '@/components/Button';
import { EmptyState, LoadingState } from '@/components/EmptyState';
import { RecordList } from '@/components/RecordList';
import { BottomBar, Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SearchField } from '@/components/SearchField';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { canEditRecord } from '@/domain/permissions';
import type { Compartment } from '@/domain/records';
import { normalizeText } from '@/domain/text';
import { useCompartments } from '@/hooks/useCompartments';
import { useIsRestoring } from '@/hooks/useSyncStatus';
import { useTeam } from '@/hooks/useTeam';

import { CompartmentDetailSheet } from './compartments/CompartmentDetailSheet';
import { CompartmentEditorSheet } from './compartments/CompartmentEditorSheet';
import { CompartmentRow } from './compartments/CompartmentRow';

function NoCompartments({ onClearSearch }: { onClearSearch?: () => void }): ReactElement {
  if (useIsRestoring()) return <LoadingState message="Loading compartments…" />;
  if (onClearSearch) {
    const action = { label: 'Show all', onPress: onClearSearch };
    return <EmptyState icon="search" title="No compartments match" action={action} />;
  }
  return (
    <EmptyState
      icon="grid-outline"
      title="No compartments yet"
      message="Add one here, or type a new code while you record a stack or a tally."
    />
  );
}

export function CompartmentsScreen({ navigation }: TeamScreenProps<'Compartments'>): ReactElement {
  const { team, user } = useTeam();
  const { active: compartments } = useCompartments();
  const [searchText, setSearchText] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const [selected, setSelected] = useState<Compartment | null>(null);
  const searchKey = normalizeText(searchText);
  const matches = compartments.filter(({ code, name }) =>
    normalizeText(`${code} ${name}`).includes(searchKey),
  );
  const hasCompartments = compartments.length > 0;
  const SelectedSheet =
    selected && canEditRecord(selected, user.id) ? CompartmentEditorSheet : CompartmentDetailSheet;

  return (
    <Screen>
      <ScreenHeader title="Compartments" overline={team.name} onBack={navigation.goBack} />
      <RecordList
        items={matches}
        renderItem={(item) => (
          <CompartmentRow compartment={item} onPress={() => setSelected(item)} />
        )}
        header={
          <>
            <SyncNotice />
            {hasCompartments && (
              <SearchField
                label="Search code or name"
                value={searchText}
                onChangeText={setSearchText}
              />
            )}
          </>
        }
        emptyState={
          <NoCompartments onClearSearch={hasCompartments ? () => setSearchText('') : undefined} />
        }
      />
      <BottomBar>
        <Button label="Add compartment" icon="add" onPress={() => setIsAdding(true)} />
      </BottomBar>
      {isAdding && <CompartmentEditorSheet onClose={() => setIsAdding(false)} />}
      {selected && <SelectedSheet compartment={selected} onClose={() => setSelected(null)} />}
    </Screen>
  );
}
