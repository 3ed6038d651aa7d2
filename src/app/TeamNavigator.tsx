import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { LayersProvider } from '@/components/map/LayersProvider';
import { VoiceProvider } from '@/components/voice/VoiceProvider';
import { FieldPointDetailScreen } from '@/screens/fieldPoints/FieldPointDetailScreen';
import { FieldPointEditorScreen } from '@/screens/fieldPoints/FieldPointEditorScreen';
import { ProductionDetailScreen } from '@/screens/production/ProductionDetailScreen';
import { CompartmentsScreen } from '@/screens/settings/CompartmentsScreen';
import { ConversionFactorsScreen } from '@/screens/settings/ConversionFactorsScreen';
import { MembersScreen } from '@/screens/settings/MembersScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { SyncStatusScreen } from '@/screens/settings/SyncStatusScreen';
import { TreeVolumesScreen } from '@/screens/settings/TreeVolumesScreen';
import { ShipmentDetailScreen } from '@/screens/shipments/ShipmentDetailScreen';
import { ShipmentEditorScreen } from '@/screens/shipments/ShipmentEditorScreen';
import { StackDetailScreen } from '@/screens/stacks/detail/StackDetailScreen';
import { StackEditorScreen } from '@/screens/stacks/editor/StackEditorScreen';
import { TallyEditorScreen } from '@/screens/tally/TallyEditorScreen';

import { NAVIGATION_THEME } from './navigationTheme';
import type { TeamRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<TeamRoutes>();

export function TeamNavigator(): ReactElement {
  return (
    <NavigationContainer theme={NAVIGATION_THEME} documentTitle={{ enabled: false }}>
      <LayersProvider>
        <VoiceProvider>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="StackEditor" component={StackEditorScreen} />
            <Stack.Screen name="StackDetail" component={StackDetailScreen} />
            <Stack.Screen name="FieldPointEditor" component={FieldPointEditorScreen} />
            <Stack.Screen name="FieldPointDetail" component={FieldPointDetailScreen} />
            <Stack.Screen name="TallyEditor" component={TallyEditorScreen} />
            <Stack.Screen name="ProductionDetail" component={ProductionDetailScreen} />
            <Stack.Screen name="ShipmentEditor" component={ShipmentEditorScreen} />
            <Stack.Screen name="ShipmentDetail" component={ShipmentDetailScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="ConversionFactors" component={ConversionFactorsScreen} />
            <Stack.Screen name="TreeVolumes" component={TreeVolumesScreen} />
            <Stack.Screen name="Members" component={MembersScreen} />
            <Stack.Screen name="Compartments" component={CompartmentsScreen} />
            <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
          </Stack.Navigator>
        </VoiceProvider>
      </LayersProvider>
    </NavigationContainer>
  );
}
