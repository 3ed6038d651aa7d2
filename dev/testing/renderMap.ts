import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { ExternalFile } from '@/services/filePicker';
import { createLayerStore } from '@/store/layerStore';
import { createExternalFile } from '@dev/convertLayer/createExternalFile';

import { TEST_OWNER } from './recordBuilders';
import { renderTeam } from './renderApp';
import { pressControl } from './userActions';

type RenderTeamOptions = NonNullable<Parameters<typeof renderTeam>[0]>;

/** The polygons "112" and "113", the line "Ridge road" and the point "Gate", with ids 0 to 3. */
export const PLAN_KML = readFileSync(
  path.join(__dirname, '../../src/screens/map/fixtures/harvest-plan.kml'),
  'utf8',
);
export const PLAN_FILE = createExternalFile('Harvest plan.kml', PLAN_KML);
export const INSIDE_112 = { lat: 40.605, lng: 31.605, accuracyM: 4 };

interface LayerOptions {
  /** Imported before the app starts. The last one is on top. */
  layerFiles?: ExternalFile[];
}

export function renderTeamWithLayers({
  layerFiles = [],
  prepare,
  ...options
}: RenderTeamOptions & LayerOptions): ReturnType<typeof renderTeam> {
  return renderTeam({
    ...options,
    async prepare(services, team) {
      const store = createLayerStore({ services, userId: TEST_OWNER.id });
      for (const file of layerFiles) await store.getState().importFile(file);
      await prepare?.(services, team);
    },
  });
}

/** Opens the app on the Map tab. */
export async function renderMap(
  options: RenderTeamOptions & LayerOptions = {},
): ReturnType<typeof renderTeam> {
  const team = await renderTeamWithLayers(options);
  await pressControl('Map');
  return team;
}
