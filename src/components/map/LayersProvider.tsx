import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { useToast } from '@/hooks/useFeedback';
import { MapStoresContext } from '@/hooks/useLayers';
import { useServices } from '@/hooks/useServices';
import { useTeamSession } from '@/hooks/useTeamSession';
import { createBaseMapStore } from '@/store/baseMapStore';
import { createLayerStore } from '@/store/layerStore';

/** Provides the user's layers, and imports each file that is opened with the app. */
export function LayersProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const { user } = useTeamSession();
  const navigation = useNavigation();
  const toast = useToast();
  const [stores] = useState(() => ({
    layerStore: createLayerStore({ services, userId: user.id }),
    baseMapStore: createBaseMapStore(services.storage, user.id),
  }));

  useEffect(() => {
    const { loadLayers, cancelImport } = stores.layerStore.getState();
    Promise.all([loadLayers(), stores.baseMapStore.getState().loadBaseMap()]).catch(
      (error: unknown) => toast.showError('Your map layers could not be loaded.', error),
    );
    return cancelImport;
  }, [stores, toast]);

  useEffect(
    () =>
      services.filePicker.subscribeToOpenedFiles((file) => {
        navigation.navigate('Tabs', { screen: 'Map' }, { pop: true });
        void stores.layerStore.getState().importFile(file);
      }),
    [services, navigation, stores],
  );

  return <MapStoresContext value={stores}>{children}</MapStoresContext>;
}
