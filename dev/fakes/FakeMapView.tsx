import { getPinAppearance, PinMarker, PositionMarker } from '@tickover/mobile/src/components/ui/MapMarkers';
import { Touchable } from '@tickover/mobile/src/components/ui/Touchable';
import { themes } from '@tickover/mobile/src/constants/theme';
import { useColors } from '@tickover/mobile/src/hooks/useColors';
import type { Coordinates } from '@tickover/mobile/src/services/device/locator';
import type { MapViewProps } from '@tickover/mobile/src/services/device/mapView';
import { getMapRegion } from '@tickover/mobile/src/utils/getMapRegion';
import { Image, StyleSheet, View, type ViewStyle } from 'react-native';

import { buildMapSvg } from './buildMapSvg';
import { encodeDataUri } from './dataUri';

/** A schematic street map, with each pin at its position in the region that the real map would frame. */
export function FakeMapView({ centre, pins, selectedPinId, onPinPress, bottomInset = 0 }: MapViewProps) {
  const isDark = useColors().background === themes.dark.darkColors?.background;
  const mapUri = encodeDataUri(buildMapSvg(isDark ? 'dark' : 'light'), 'image/svg+xml');
  const region = getMapRegion([centre, ...pins]);

  function projectPoint({ lat, lng }: Coordinates): ViewStyle {
    return {
      left: `${50 + (100 * (lng - region.longitude)) / region.longitudeDelta}%`,
      top: `${50 - (100 * (lat - region.latitude)) / region.latitudeDelta}%`,
    };
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.map]}>
      <Image aria-hidden source={{ uri: mapUri }} style={StyleSheet.absoluteFill} />
      <View style={[StyleSheet.absoluteFill, { bottom: bottomInset }]}>
        <View style={[styles.anchor, projectPoint(centre)]}>
          <PositionMarker />
        </View>
        {pins.map((pin) => {
          const isSelected = pin.id === selectedPinId;
          const { zIndex } = getPinAppearance({ pin, isSelected });
          return (
            <View key={pin.id} style={[styles.anchor, projectPoint(pin), { zIndex }]}>
              <Touchable role="button" aria-label={pin.accessibilityLabel} onPress={() => onPinPress(pin.id)}>
                <PinMarker pin={pin} isSelected={isSelected} />
              </Touchable>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const ANCHOR_SIZE = 160;

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  anchor: {
    position: 'absolute',
    width: ANCHOR_SIZE,
    height: ANCHOR_SIZE,
    margin: -ANCHOR_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
