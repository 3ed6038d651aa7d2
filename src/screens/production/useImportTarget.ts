import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { formatCount, formatDate, formatVolume } from '@/domain/format';
import { canEditRecord } from '@/domain/permissions';
import { createTargetFields } from '@/domain/production/productionTarget';
import type { ProductionTarget, RecordFields, Tally } from '@/domain/records';
import { countTrees, listRowsWithoutFactor } from '@/domain/tally/tallyTotals';
import { useConversionFactors } from '@/hooks/useConversionFactors';
import { useConfirm, useToast } from '@/hooks/useFeedback';
import { useTeamSession } from '@/hooks/useTeamSession';

type TargetFields = RecordFields<'productionTargets'>;

interface TargetImport {
  isImporting: boolean;
  importTarget(tally: Tally): Promise<void>;
}

function describeImport(tally: Tally, fields: TargetFields, target?: ProductionTarget): string {
  const { targetVolumeM3, excludedTreeCount } = fields;
  return [
    `The tally of ${formatDate(tally.measuredAt)} gives ${formatVolume(targetVolumeM3)}\u00a0m³.`,
    target && `It replaces the target of ${formatVolume(target.targetVolumeM3)}\u00a0m³.`,
    excludedTreeCount > 0 &&
      `It leaves out ${formatCount(excludedTreeCount, 'tree')} with no factor.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** @param target The compartment's current target, which an import replaces. */
export function useImportTarget(target: ProductionTarget | undefined): TargetImport {
  const navigation = useNavigation();
  const { records, user } = useTeamSession();
  const { volumePerTreeByClass } = useConversionFactors();
  const confirm = useConfirm();
  const toast = useToast();
  const [isImporting, setIsImporting] = useState(false);

  async function explainMissingFactors(tally: Tally): Promise<void> {
    const shouldOpen = await confirm({
      title: 'No volume to import',
      message: 'No tree in the tally has a factor. The team owner sets them by diameter class.',
      confirmLabel: 'Open tree volumes',
    });
    const [firstRow] = listRowsWithoutFactor(tally.rows, volumePerTreeByClass);
    if (shouldOpen)
      navigation.navigate('TreeVolumes', { diameterClassCm: firstRow?.diameterClassCm });
  }

  async function confirmImport(tally: Tally, fields: TargetFields): Promise<boolean> {
    if (!target && fields.excludedTreeCount === 0) return true;
    return confirm({
      title: target ? 'Replace the target?' : 'Import an incomplete volume?',
      message: describeImport(tally, fields, target),
      confirmLabel: target ? 'Replace' : 'Import',
    });
  }

  /** Only its author can write a target, so a teammate's is superseded by a later record. */
  function storeTarget(fields: TargetFields): Promise<ProductionTarget> {
    return target && canEditRecord(target, user.id)
      ? records.updateRecord('productionTargets', target.id, fields)
      : records.createRecord('productionTargets', fields);
  }

  async function importTarget(tally: Tally): Promise<void> {
    const fields = createTargetFields(tally, volumePerTreeByClass);
    if (fields.excludedTreeCount === countTrees(tally.rows)) return explainMissingFactors(tally);
    if (!(await confirmImport(tally, fields))) return;
    setIsImporting(true);
    try {
      await storeTarget(fields);
      toast.showSuccess('Target imported');
    } catch (error) {
      toast.showError('Could not import the target.', error);
    } finally {
      setIsImporting(false);
    }
  }

  return { isImporting, importTarget };
}
