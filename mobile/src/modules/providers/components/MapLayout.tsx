import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../../components/ui';
import { radii, shadows, spacing } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import type { MapViewProps } from '../../../services/device/mapView';
import { useServices } from '../../../services/ServicesContext';
import { removeOverlappingPins, type MapSize } from '../services/removeOverlappingPins';
import { PanelHandle } from './PanelHandle';

/** `flex` is the map's height relative to the panel's. */
const MAP_LAYOUTS = { regular: { flex: 0.8, maxPinCount: 8 }, enlarged: { flex: 1.7, maxPinCount: 20 } };
/** The map on the smallest phone, assumed until it is measured. */
const INITIAL_MAP_SIZE = { width: 320, height: 180 };

/** A map above a panel of `children`. The panel fills the screen when the map is hidden, unavailable or broken. */
export function MapLayout({ children, pins, ...mapProps }: MapViewProps & { children: ReactNode }) {
  const { t } = useTranslation('providers', { keyPrefix: 'map' });
  const { MapView } = useServices();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(TabBarLayoutContext) !== undefined;
  const [mapState, setMapState] = useState<'regular' | 'enlarged' | 'hidden' | 'failed'>('regular');
  const [mapSize, setMapSize] = useState<MapSize>(INITIAL_MAP_SIZE);
  const isEnlarged = mapState === 'enlarged';
  const isMapVisible = MapView !== null && (mapState === 'regular' || isEnlarged);

  return (
    <>
      {isMapVisible && (
        <>
          <View
            style={{ flex: MAP_LAYOUTS[mapState].flex }}
            onLayout={({ nativeEvent: { layout } }) =>
              setMapSize({ width: layout.width, height: layout.height - radii.sheet })
            }
          >
            <ErrorBoundary fallback={null} onError={() => setMapState('failed')}>
              <MapView
                {...mapProps}
                pins={removeOverlappingPins(
                  pins.slice(0, MAP_LAYOUTS[mapState].maxPinCount),
                  mapProps.centre,
                  mapSize,
                )}
                bottomInset={radii.sheet}
              />
            </ErrorBoundary>
          </View>
          <PanelHandle
            accessibilityLabel={t(isEnlarged ? 'shrink' : 'hide')}
            onExpand={() => setMapState(isEnlarged ? 'regular' : 'hidden')}
            onCollapse={() => setMapState('enlarged')}
          />
        </>
      )}
      <View style={[styles.panel, isMapVisible && styles.overlappingPanel, { backgroundColor: colors.card }]}>
        {children}
        {mapState === 'hidden' && (
          <View
            style={[
              styles.footer,
              { paddingBottom: isAboveTabBar ? 0 : insets.bottom, borderColor: colors.divider },
            ]}
          >
            <Button
              variant="text"
              size="small"
              icon="map-outline"
              label={t('show')}
              onPress={() => setMapState('enlarged')}
            />
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  overlappingPanel: {
    marginTop: -radii.sheet,
    paddingTop: spacing.sm,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: shadows.overlay,
  },
  footer: { borderTopWidth: 1 },
});
