import { useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, HStack, IconButton } from '../../../components/ui';
import { radii, shadows, spacing } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import type { MapViewProps } from '../../../services/device/mapView';
import { useServices } from '../../../services/ServicesContext';

/** The map's height relative to the panel's. */
const MAP_FLEX = { regular: 0.75, enlarged: 2.4 };

/** A map above a panel of `children`. The panel fills the screen when the map is hidden, unavailable or broken. */
export function MapLayout({ children, ...mapProps }: MapViewProps & { children: ReactNode }) {
  const { t } = useTranslation('providers', { keyPrefix: 'map' });
  const { MapView } = useServices();
  const colors = useColors();
  const [mapState, setMapState] = useState<'regular' | 'enlarged' | 'hidden' | 'failed'>('regular');
  const isEnlarged = mapState === 'enlarged';
  const isMapVisible = MapView !== null && (mapState === 'regular' || isEnlarged);

  return (
    <>
      {isMapVisible && (
        <View style={{ flex: MAP_FLEX[mapState] }}>
          <ErrorBoundary fallback={null} onError={() => setMapState('failed')}>
            <MapView {...mapProps} bottomInset={radii.sheet} />
          </ErrorBoundary>
          <HStack style={[styles.controls, { backgroundColor: colors.card }]}>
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
        </View>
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
  controls: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    borderRadius: radii.control,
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
