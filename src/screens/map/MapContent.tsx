import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { SCREEN_MARGIN, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { useLayers, useLayerSelector } from '@/hooks/useLayers';
import { useServices } from '@/hooks/useServices';
import { useUserPosition } from '@/hooks/useUserPosition';
import { CLOSE_ZOOM, type Viewport } from '@/layers/style/mapCamera';

import { ImportOutcomePanel, needsAttention } from './import/ImportOutcomePanel';
import { MapControls } from './MapControls';
import { MapPanels } from './MapPanels';
import { getDetailPanelHeight, getListPanelHeight } from './panelHeights';
import { useMapCamera } from './useMapCamera';
import { useMapPanel } from './useMapPanel';
import { useMapStyle } from './useMapStyle';
import { useRouteCenter } from './useRouteCenter';

export function MapContent({ viewport }: { viewport: Viewport }): ReactElement {
  const { MapView } = useServices();
  const navigation = useNavigation();
  const user = useUserPosition();
  const cameraControls = useMapCamera(viewport, user.position);
  const { panel, setPanel, handlePress, showFeature } = useMapPanel(cameraControls);
  const hasImportOutcome = useLayerSelector(({ importState }) => needsAttention(importState));
  const dismissImportResult = useLayers('dismissImportResult');
  const [panelHeight, setPanelHeight] = useState(0);
  const mapStyle = useMapStyle(
    user.position,
    panel?.type === 'feature' ? panel.feature.geometries : undefined,
  );
  const { access, requestAccess } = user;
  const top = viewport.coveredTop + SPACING.md;
  const isDetailPanel = hasImportOutcome || panel?.type === 'feature' || panel?.type === 'markers';
  const maxHeight = isDetailPanel ? getDetailPanelHeight(viewport) : getListPanelHeight(viewport);

  useRouteCenter((center) => {
    setPanel(null);
    cameraControls.centerOn(center, CLOSE_ZOOM);
  });

  useEffect(() => {
    // The GPS button reports a failure if the user asks for the position.
    if (access === 'undetermined') requestAccess().catch(() => undefined);
  }, [access, requestAccess]);

  return (
    <>
      <MapView
        isInteractive
        mapStyle={mapStyle}
        camera={cameraControls.camera}
        ornamentInsets={{
          top,
          compassTop: top + TOUCH_TARGET.gloved + SPACING.md,
          bottom: panel || hasImportOutcome ? panelHeight : 0,
        }}
        onPress={(press) => {
          dismissImportResult();
          handlePress(press);
        }}
        onLongPress={(coordinates) =>
          navigation.navigate('FieldPointEditor', { position: { ...coordinates, accuracyM: null } })
        }
      />
      <IconButton
        icon="layers"
        label="Layers"
        variant="floating"
        size={TOUCH_TARGET.gloved}
        onPress={() => {
          dismissImportResult();
          setPanel(panel?.type === 'layers' && !hasImportOutcome ? null : { type: 'layers' });
        }}
        style={[styles.layersButton, { top }]}
      />
      <View
        style={[styles.bottom, { maxHeight }]}
        onLayout={({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height)}
      >
        {hasImportOutcome && (
          <ImportOutcomePanel
            onImported={(layer) => {
              setPanel(null);
              cameraControls.fitAbovePanel(layer.content.bounds);
            }}
            onOpenSettings={(layerId) => setPanel({ type: 'layerSettings', layerId })}
          />
        )}
        {!hasImportOutcome && panel && (
          <MapPanels
            panel={panel}
            onChangePanel={setPanel}
            onShowBounds={cameraControls.fitBounds}
            onShowFeature={showFeature}
          />
        )}
        {!hasImportOutcome && !panel && (
          <MapControls
            user={user}
            onShowUser={(position) => cameraControls.centerOn(position, CLOSE_ZOOM)}
            onShowFeature={showFeature}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  layersButton: { position: 'absolute', right: SCREEN_MARGIN },
  bottom: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
});
