import { extendBounds } from '../bounds';
import { ImportRejection } from '../importRejection';
import type { FeatureStyle, LayerContent } from '../layerTypes';
import type { Task } from '../timeSlicer';
import type { ImportContext } from './importContext';

/** Describes what the import wrote. Throws if it found nothing to draw. */
export function* summarizeImport(context: ImportContext): Task<LayerContent> {
  const { features, notices } = context;
  if (features.featureCount === 0 && context.overlays.length === 0) {
    throw new ImportRejection(notices.getRejectionReason());
  }

  const overlays = context.overlays
    .sort((first, second) => first.drawOrder - second.drawOrder)
    .map(({ overlay }) => overlay);
  for (const { corners } of overlays) extendBounds(features.bounds, corners);
  const styles = yield* resolveStyles(context);
  const { folders, hiddenItemCount } = context.folders.listFolders();
  notices.addNotice('hiddenItems', '', hiddenItemCount);

  return {
    bounds: features.bounds,
    featureCounts: features.featureCounts,
    totalAreaM2: features.totalAreaM2,
    totalLengthM: features.totalLengthM,
    mainColor: findMainColor(styles, context.styleUsage),
    styles: styles.length > 0 ? styles : [{}],
    folders,
    labelFields: features.labelFields.listFields(),
    defaultLabelKey: features.labelFields.chooseDefaultKey(features.featureCount),
    overlays,
    notices: notices.listNotices(),
  };
}

function* resolveStyles({ styles, styleUsage, notices }: ImportContext): Task<FeatureStyle[]> {
  const resolvedStyles: FeatureStyle[] = [];
  for (const [styleIndex, { polygon, line, point }] of styleUsage.entries()) {
    const { style, isReferenceMissing } = styles.resolveStyle(styleIndex);
    const { hasIconImage, isFilled, ...featureStyle } = style;
    if (isFilled === false) featureStyle.fillOpacity = 0;
    if (isReferenceMissing) notices.addNotice('missingStyle', '', polygon + line + point);
    if (hasIconImage && style.hasIcon !== false) notices.addNotice('replacedIcon', '', point);
    resolvedStyles.push(featureStyle);
    yield;
  }
  return resolvedStyles;
}

function findMainColor(styles: FeatureStyle[], usage: ImportContext['styleUsage']): string | null {
  const featureCounts = new Map<string, number>();
  function countColor(color: string | undefined, count: number): void {
    if (color && count > 0) featureCounts.set(color, (featureCounts.get(color) ?? 0) + count);
  }
  styles.forEach(({ fill, fillOpacity, stroke, pointColor }, index) => {
    const { polygon, line, point } = usage[index]!;
    countColor(fillOpacity === 0 ? stroke : (fill ?? stroke), polygon);
    countColor(stroke, line);
    countColor(pointColor, point);
  });
  return [...featureCounts].sort((first, second) => second[1] - first[1])[0]?.[0] ?? null;
}
