import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ComponentType } from 'react';

import { App } from '@/app/App';
import { installDemoLayers } from '@dev/demo/layers/installDemoLayers';
import { withDemoLayers } from '@dev/demo/withDemoLayers';

import { createBrowserServices } from './createBrowserServices';
import { DesktopFrame } from './desktop/DesktopFrame';
import { simulatedDevice } from './simulatedDevice';

const MAX_PHONE_WIDTH_PX = 600;

function createPreviewApp(): ComponentType {
  const datasetId = process.env.EXPO_PUBLIC_DATASET_ID;
  if (!datasetId) throw new Error('EXPO_PUBLIC_DATASET_ID is not set. Start with `npm run dev`.');
  const services = withDemoLayers(createBrowserServices(datasetId));
  window.preview = {
    services,
    installDemoLayers: (userId) => installDemoLayers({ services, userId }),
    simulateDevice: simulatedDevice.setState,
  };
  return function PreviewApp() {
    return <App services={services} />;
  };
}

registerRootComponent(window.innerWidth > MAX_PHONE_WIDTH_PX ? DesktopFrame : createPreviewApp());
