import { LIMITS } from '@/domain/limits';
import { normalizeText } from '@/domain/text';

import { getFolderPath, listInitiallyDisabledFolders } from './layerFolders';
import type { StoredLayer } from './layerRepository';
import { NAME_LABEL_KEY, type Layer, type LayerContent, type LayerSettings } from './layerTypes';

/** Leaves room for the number that "Keep both" appends. */
const MAX_FILE_NAME_LENGTH = LIMITS.maxNameLength - 6;

export function getDefaultLayerName(fileName: string): string {
  const name = fileName.replace(/(\.(kml|kmz|zip|xml))+$/i, '');
  return name.slice(0, MAX_FILE_NAME_LENGTH).trim() || 'Layer';
}

/** Finds the layer called `name` or, failing that, a renamed one that came from such a file. */
export function findConflictingLayer(layers: Layer[], name: string): Layer | undefined {
  const key = normalizeText(name);
  return (
    layers.find(({ settings }) => normalizeText(settings.name) === key) ??
    layers.find(({ fileName }) => normalizeText(getDefaultLayerName(fileName)) === key)
  );
}

/** Returns `name`, or the first of "name (2)", "name (3)" and so on that no layer has. */
export function getUnusedLayerName(layers: Layer[], name: string): string {
  const usedKeys = new Set(layers.map(({ settings }) => normalizeText(settings.name)));
  let candidate = name;
  for (let number = 2; usedKeys.has(normalizeText(candidate)); number++) {
    candidate = `${name} (${number})`;
  }
  return candidate;
}

export function createDefaultSettings(content: LayerContent, name: string): LayerSettings {
  return {
    name,
    isVisible: true,
    opacity: 1,
    colorOverride: null,
    labelKey: content.defaultLabelKey,
    disabledFolders: listInitiallyDisabledFolders(content.folders),
  };
}

/** Carries the user's choices over to `replacement`, matching fields and folders by name. */
export function transferSettings(previous: Layer, replacement: StoredLayer): LayerSettings {
  const { content } = replacement;
  const disabledFolders = new Set(previous.settings.disabledFolders);
  const wasDisabledByPath = new Map(
    previous.content.folders.map((_, index) => [
      getFolderPath(previous, index).join('\n'),
      disabledFolders.has(index),
    ]),
  );
  return {
    ...previous.settings,
    isVisible: true,
    labelKey: transferLabelKey(previous, content),
    disabledFolders: content.folders.flatMap(({ isInitiallyVisible }, index) => {
      const wasDisabled = wasDisabledByPath.get(getFolderPath(replacement, index).join('\n'));
      return (wasDisabled ?? !isInitiallyVisible) ? [index] : [];
    }),
  };
}

function transferLabelKey(previous: Layer, content: LayerContent): string | null {
  const { labelKey } = previous.settings;
  if (labelKey === previous.content.defaultLabelKey) return content.defaultLabelKey;
  if (labelKey === null || labelKey === NAME_LABEL_KEY) return labelKey;
  const title = previous.content.labelFields.find(({ key }) => key === labelKey)?.title;
  return content.labelFields.find((field) => field.title === title)?.key ?? content.defaultLabelKey;
}
