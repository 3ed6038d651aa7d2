import Big from 'big.js';

import { parseDecimal } from '../decimal';
import { getDecimalError } from '../fieldSchemas';
import { LIMITS } from '../limits';
import { CLASS_STEPS_CM, listDiameterClasses } from './diameterClasses';
import type { TreeVolumes } from './tallyTotals';

/** Typed text by diameter class. Blank text means that the class has no factor. */
type TreeVolumeForm = Record<string, string>;

/** The classes of every step, ascending. */
export const ALL_DIAMETER_CLASSES_CM: readonly number[] = [
  ...new Set(CLASS_STEPS_CM.flatMap((classStepCm) => listDiameterClasses(classStepCm))),
].sort((first, second) => first - second);

export function formatTreeVolume(volumeM3: number): string {
  const volume = new Big(volumeM3);
  // A table can give small trees more than 3 decimals, and all of them are applied.
  return volume.round(3).eq(volume) ? volume.toFixed(3) : volume.toFixed();
}

export function createTreeVolumeForm(treeVolumes: TreeVolumes): TreeVolumeForm {
  return Object.fromEntries(
    ALL_DIAMETER_CLASSES_CM.map((classCm) => {
      const volumeM3 = treeVolumes[classCm];
      return [classCm, volumeM3 === undefined ? '' : formatTreeVolume(volumeM3)];
    }),
  );
}

/** Returns the error messages by diameter class. */
export function validateTreeVolumeForm(form: TreeVolumeForm): Record<string, string> {
  const errors: Record<string, string> = {};
  for (const [classCm, text] of Object.entries(form)) {
    if (text.trim() === '') continue;
    const error = getDecimalError(text, { max: LIMITS.maxTreeVolumeM3, unit: 'm³' });
    if (error !== undefined) errors[classCm] = error;
  }
  return errors;
}

/** Applies only the edited classes, so that values synced while the form was open are kept. */
export function applyTreeVolumeForm(
  treeVolumes: TreeVolumes,
  form: TreeVolumeForm,
  initialForm: TreeVolumeForm,
): TreeVolumes {
  const editedVolumes = { ...treeVolumes };
  for (const [classCm, text] of Object.entries(form)) {
    if (text === initialForm[classCm]) continue;
    const volumeM3 = parseDecimal(text);
    if (volumeM3 === null) delete editedVolumes[classCm];
    else editedVolumes[classCm] = volumeM3;
  }
  return editedVolumes;
}
