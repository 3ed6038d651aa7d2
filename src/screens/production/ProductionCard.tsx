import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { MenuRow } from '@/components/MenuRow';
import { Touchable } from '@/components/Touchable';
import { SPACING, TONES } from '@/constants/theme';
import { formatVolume } from '@/domain/format';
import { calculateProgress } from '@/domain/production/productionProgress';
import type { Compartment } from '@/domain/records';

import { TargetProgressBar, TargetTag } from './TargetProgress';
import { useProduction, type Production } from './useProduction';

function getNextStep({ target, latestTally, freshness }: Production): string | undefined {
  if (!target) return latestTally ? 'Tally ready to import' : undefined;
  if (freshness === 'newerTally') return 'Newer tally';
  return freshness === 'tallyChanged' ? 'Tally changed' : undefined;
}

export function ProductionCard({ compartment }: { compartment: Compartment }): ReactElement {
  const navigation = useNavigation();
  const production = useProduction(compartment.id);
  const { producedM3, target } = production;
  const progress = target && calculateProgress(producedM3, target.targetVolumeM3);
  const title = `Compartment ${compartment.code}`;
  const unit = target ? `of ${formatVolume(target.targetVolumeM3)} m³` : 'm³ produced';
  return (
    <Touchable
      aria-label={`${title}, ${formatVolume(producedM3)} ${unit}`}
      onPress={() => navigation.navigate('ProductionDetail', { compartmentId: compartment.id })}
    >
      <Card style={styles.card}>
        <MenuRow
          title={title}
          subtitle={compartment.name}
          accessory={<TargetTag progress={progress} />}
          style={styles.titleRow}
        />
        {progress && <TargetProgressBar progress={progress} />}
        <View style={styles.figureRow}>
          <Figure value={formatVolume(producedM3)} unit={unit} />
          <AppText variant="caption" color={TONES.blue.foreground}>
            {getNextStep(production)}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  titleRow: { minHeight: 0, paddingVertical: 0 },
  figureRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
