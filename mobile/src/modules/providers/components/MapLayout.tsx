import { useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, HStack, IconButton } from '../../../components/ui';
import { radii, shadows, spacing } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import type { MapViewProps } from '../../../services/device/mapView';
import { useServices } from '../../../services/ServicesContext';
import { removeOverlappingPins } from '../services/removeOverlappingPins';

/** `flex` is the map's height relative to the panel's. */
const MAP_SIZES = { regular: { flex: 0.8, maxPinCount: 8 }, enlarged: { flex: 2.2, maxPinCount: 20 } };

/** A map above a panel of `children`. The panel fills the screen when the map is hidden, unavailable or broken. */
export function MapLayout({ children, pins, ...mapProps }: MapViewProps & { children: ReactNode }) {
  const { t } = useTranslation('providers', { keyPrefix: 'map' });
  const { MapView } = useServices();
  const colors = useColors();
  const [mapState, setMapState] = useState<'regular' | 'enlarged' | 'hidden' | 'failed'>('regular');
  const isEnlarged = mapState === 'enlarged';
  const isMapVisible = MapView !== null && (mapState === 'regular' || isEnlarged);

  return (
    <>
      {isMapVisible && (
        <>
          <View style={{ flex: MAP_SIZES[mapState].flex }}>
            <ErrorBoundary fallback={null} onError={() => setMapState('failed')}>
              <MapView
                {...mapProps}
                pins={removeOverlappingPins(pins.slice(0, MAP_SIZES[mapState].maxPinCount), mapProps.centre)}
                bottomInset={radii.sheet}
              />
            </ErrorBoundary>
          </View>
          <HStack style={[styles.controls, { backgroundColor: colors.card, borderColor: colors.divider }]}>
            <IconButton
              icon={isEnlarged ? 'contract-outline' : 'expand-outline'}
              accessibilityLabel={t(isEnlarged ? 'shrink' : 'enlarge')}
              onPress={() => setMapState(isEnlarged ? 'regular' : 'enlarged')}
            />
            <IconButton
              icon="list-outline"
              accessibilityLabel={t('hide')}
              onPress={() => setMapState('hidden')}
            />
          </HStack>
        </>
      )}
      <View style={[styles.panel, isMapVisible && styles.overlappingPanel, { backgroundColor: colors.card }]}>
        {children}
        {mapState === 'hidden' && (
          <View style={[styles.footer, { borderColor: colors.divider }]}>
            <Button
              variant="text"
              size="small"
              icon="map-outline"
              label={t('show')}
              onPress={() => setMapState('regular')}
            />
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // On the panel's top edge, where the framed map has no pins.
  controls: {
    alignSelf: 'flex-end',
    zIndex: 1,
    marginTop: -radii.sheet - 30,
    marginBottom: spacing.sm,
    marginRight: spacing.lg,
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.round,
    boxShadow: shadows.card,
  },
  panel: { flex: 1 },
  overlappingPanel: {
    marginTop: -radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: shadows.overlay,
  },
  footer: { borderTopWidth: 1 },
});
