import { useCallback, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { TeamScreenProps } from '@/app/routes';
import { HeaderFigure, HeaderWell } from '@/components/HeaderWell';
import { IconButton } from '@/components/IconButton';
import { MissingRecordScreen } from '@/components/MissingRecordScreen';
import { ReadOnlyNotice } from '@/components/ReadOnlyNotice';
import { bodyStyles, Screen, ScrollBody } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Sheet } from '@/components/Sheet';
import { COLORS, SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { formatCount, formatDate, formatNumber, formatVolume, joinLabels } from '@/domain/format';
import { canEditRecord } from '@/domain/permissions';
import { summarizeRows } from '@/domain/tally/tallyTotals';
import { useCompartments } from '@/hooks/useCompartments';
import { useConversionFactors } from '@/hooks/useConversionFactors';
import { useRecord } from '@/hooks/useRecords';
import { useTeam } from '@/hooks/useTeam';

import { TallyCounter } from './counter/TallyCounter';
import { TallySummary } from './summary/TallySummary';

export function TallyEditorScreen({
  route,
  navigation,
}: TeamScreenProps<'TallyEditor'>): ReactElement {
  const { user } = useTeam();
  const tally = useRecord('tallies', route.params.tallyId);
  const compartments = useCompartments();
  const { volumePerTreeByClass } = useConversionFactors();
  const [isSummaryOpen, setIsSummaryOpen] = useState(false);
  const openTreeVolumes = useCallback(
    (diameterClassCm: number) => {
      setIsSummaryOpen(false);
      navigation.navigate('TreeVolumes', { diameterClassCm });
    },
    [navigation],
  );
  if (!tally) return <MissingRecordScreen recordName="tally" />;

  const canEdit = canEditRecord(tally, user.id);
  const title = `Compartment ${compartments.getCode(tally.compartmentId)}`;
  const { treeCount, volumeM3, excludedTreeCount } = summarizeRows(
    tally.rows,
    volumePerTreeByClass,
  );
  const summary = <TallySummary tally={tally} onOpenTreeVolumes={openTreeVolumes} />;
  // A notice of its own would move the buttons between two taps.
  const volumeLabel =
    excludedTreeCount > 0
      ? joinLabels('Volume', `${formatCount(excludedTreeCount, 'tree')} left out`)
      : 'Standing volume';

  return (
    <Screen>
      <ScreenHeader
        overline={joinLabels('Tally', formatDate(tally.measuredAt))}
        title={title}
        onBack={navigation.goBack}
        accessory={
          canEdit ? (
            <IconButton
              icon="stats-chart"
              label="Summary"
              variant="header"
              onPress={() => setIsSummaryOpen(true)}
              style={styles.summaryButton}
            />
          ) : undefined
        }
      >
        <HeaderWell>
          <View style={styles.treeCount}>
            <HeaderFigure label="Trees" value={formatNumber(treeCount)} />
          </View>
          <HeaderFigure label={volumeLabel} value={formatVolume(volumeM3)} unit="m³" />
        </HeaderWell>
      </ScreenHeader>
      {canEdit ? (
        // The key discards the undo history, whose classes belong to one tally and one step.
        <TallyCounter
          key={`${tally.id}/${tally.classStepCm}`}
          tally={tally}
          onOpenTreeVolumes={openTreeVolumes}
        />
      ) : (
        <ScrollBody>
          <ReadOnlyNotice record={tally} recordName="tally" />
          {summary}
        </ScrollBody>
      )}
      <Sheet
        title="Summary"
        subtitle={title}
        isVisible={isSummaryOpen}
        onClose={() => setIsSummaryOpen(false)}
        style={styles.sheet}
      >
        <ScrollView style={styles.sheetBody} contentContainerStyle={bodyStyles.content}>
          {summary}
        </ScrollView>
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Leaves room for a three-digit compartment on a 360-point screen.
  summaryButton: { marginLeft: -SPACING.md },
  treeCount: { flexGrow: 1 },
  sheet: { gap: SPACING.sm, backgroundColor: COLORS.background },
  sheetBody: { marginHorizontal: -SCREEN_MARGIN },
});
