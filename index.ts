import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';
import { MissingSettingsScreen } from '@/screens/setup/MissingSettingsScreen';
import { listMissingSettings, readBuildSettings } from '@/services/device/buildSettings';
import { createProductionServices } from '@/services/device/createProductionServices';

const settings = readBuildSettings();
const missingNames = listMissingSettings(settings);

const rootElement =
  missingNames.length > 0
    ? createElement(MissingSettingsScreen, { names: missingNames })
    : createElement(App, { services: createProductionServices(settings) });

registerRootComponent(() => rootElement);
