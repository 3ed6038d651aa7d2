import { compareKeys, getNaturalSortKey, normalizeText } from '@/domain/text';
import type { FeatureListItem } from '@/layers/layerTypes';

export interface SearchableFeature {
  feature: FeatureListItem;
  searchKey: string;
}

/** Returns `features` in the natural order of their names, the unnamed last. */
export function indexFeatures(features: readonly FeatureListItem[]): SearchableFeature[] {
  return features
    .map((feature) => ({
      feature,
      searchKey: normalizeText(feature.name),
      sortKey: feature.name === '' ? '\uFFFF' : getNaturalSortKey(feature.name),
    }))
    .sort((first, second) => compareKeys(first.sortKey, second.sortKey));
}

/** Returns the features whose name contains `searchText`, those that equal it first. */
export function searchFeatures(
  index: readonly SearchableFeature[],
  searchText: string,
): FeatureListItem[] {
  const key = normalizeText(searchText);
  const exactMatches: FeatureListItem[] = [];
  const partialMatches: FeatureListItem[] = [];
  for (const { feature, searchKey } of index) {
    if (key !== '' && searchKey === key) exactMatches.push(feature);
    else if (searchKey.includes(key)) partialMatches.push(feature);
  }
  return exactMatches.concat(partialMatches);
}
