import { useState, type ReactElement } from 'react';

import type { TeamScreenProps } from '@/app/routes';
import { Button } from '@/components/Button';
import { HeaderFigure, HeaderWell } from '@/components/HeaderWell';
import { MissingRecordScreen } from '@/components/MissingRecordScreen';
import { BottomBar, Screen, ScrollBody } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { formatVolume, joinLabels } from '@/domain/format';
import { calculateProgress } from '@/domain/production/productionProgress';
import { useCompartments } from '@/hooks/useCompartments';

import { NewTallySheet } from '../tally/NewTallySheet';
import { BreakdownCards } from './BreakdownCards';
import { ProgressCard } from './ProgressCard';
import { TallyStatus } from './TallyStatus';
import { TargetCard } from './TargetCard';
import { useImportTarget } from './useImportTarget';
import { useProduction } from './useProduction';

export function ProductionDetailScreen({
  route,
  navigation,
}: TeamScreenProps<'ProductionDetail'>): ReactElement {
  const compartment = useCompartments().resolve(route.params.compartmentId);
  const production = useProduction(route.params.compartmentId);
  const { producedM3, stacks, latestTally, target, sourceTally, freshness } = production;
  const { isImporting, importTarget } = useImportTarget(target);
  const [isCreatingTally, setIsCreatingTally] = useState(false);
  if (!compartment || compartment.deleted) return <MissingRecordScreen recordName="compartment" />;

  const actionVariant = target && freshness === 'current' ? 'secondary' : 'primary';
  return (
    <Screen>
      <ScreenHeader
        overline={joinLabels('Production', compartment.name)}
        title={`Compartment ${compartment.code}`}
        onBack={navigation.goBack}
      >
        <HeaderWell>
          <HeaderFigure label="Produced" value={formatVolume(producedM3)} unit="m³" />
          <HeaderFigure
            label="Target"
            value={formatVolume(target?.targetVolumeM3 ?? null)}
            unit={target && 'm³'}
          />
        </HeaderWell>
      </ScreenHeader>
      <ScrollBody>
        <TallyStatus production={production} />
        {target && <ProgressCard progress={calculateProgress(producedM3, target.targetVolumeM3)} />}
        <BreakdownCards stacks={stacks} />
        {target && <TargetCard target={target} sourceTally={sourceTally} />}
      </ScrollBody>
      <BottomBar>
        {latestTally ? (
          <Button
            label="Import from tally"
            icon="download-outline"
            variant={actionVariant}
            isBusy={isImporting}
            onPress={() => void importTarget(latestTally)}
          />
        ) : (
          <Button
            label="Start a tally"
            icon="add"
            variant={actionVariant}
            onPress={() => setIsCreatingTally(true)}
          />
        )}
      </BottomBar>
      {isCreatingTally && (
        <NewTallySheet
          compartmentCode={compartment.code}
          onClose={() => setIsCreatingTally(false)}
        />
      )}
    </Screen>
  );
}
