import type { MarkerReference, SelectedFeature } from './findPressTarget';

export type MapPanelState =
  | { type: 'layers' }
  | { type: 'layerSettings'; layerId: string }
  | { type: 'layerFolders'; layerId: string }
  | ({ type: 'feature' } & SelectedFeature)
  | { type: 'markers'; markers: MarkerReference[] };
