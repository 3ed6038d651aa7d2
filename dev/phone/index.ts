import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';
import { readBuildSettings } from '@/services/device/buildSettings';
import { createAuthPersistence } from '@/services/device/createAuthPersistence';
import { createDeviceServices } from '@/services/device/createDeviceServices';
import { createEmulatorServices } from '@dev/backend/createEmulatorServices';
import { withDemoLayers } from '@dev/demo/withDemoLayers';

const host = process.env.EXPO_PUBLIC_EMULATOR_HOST;
if (!host) throw new Error('EXPO_PUBLIC_EMULATOR_HOST is not set. Start with `npm run dev:phone`.');

const services = withDemoLayers(
  createDeviceServices({
    mapboxToken: readBuildSettings().EXPO_PUBLIC_MAPBOX_TOKEN,
    createBackend: (files) =>
      createEmulatorServices({ host, files, authPersistence: createAuthPersistence() }),
  }),
);

registerRootComponent(() => createElement(App, { services }));
