import { useTheme } from '@rneui/themed';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE, type MapMarkerProps } from 'react-native-maps';

import { getPinAppearance, PinMarker, PositionMarker } from '../../../components/ui/MapMarkers';
import { getMapRegion } from '../../../utils/getMapRegion';
import type { Coordinates } from '../locator';
import type { MapViewProps } from '../mapView';

const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };
const MARKER_TRACKING_DURATION_MS = 500;

/**
 * Google Maps redraws a marker's view on every frame while `tracksViewChanges` is set, so it is set only until
 * the view has been drawn. Change the `key` to draw it again.
 */
function StaticMarker({
  point,
  ...markerProps
}: Omit<MapMarkerProps, 'coordinate'> & { point: Coordinates }) {
  const [isTracking, setIsTracking] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), MARKER_TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      {...markerProps}
      coordinate={{ latitude: point.lat, longitude: point.lng }}
      anchor={CENTRE_ANCHOR}
      tracksViewChanges={isTracking}
    />
  );
}

function GoogleMap(props: MapViewProps & { mode: 'light' | 'dark' }) {
  const { mode, centre, pins, selectedPinId, onPinPress, bottomInset = 0 } = props;
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const region = getMapRegion([centre, ...pins]);
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;

  useEffect(() => {
    if (isReady) mapRef.current?.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta });
  }, [isReady, latitude, longitude, latitudeDelta, longitudeDelta]);

  const pinMarkers = pins.map((pin) => {
    const isSelected = pin.id === selectedPinId;
    const { fill, zIndex } = getPinAppearance({ pin, isSelected });
    return (
      <StaticMarker
        key={[pin.id, pin.label, fill, mode].join()}
        point={pin}
        zIndex={zIndex}
        accessibilityLabel={pin.accessibilityLabel}
        onPress={() => onPinPress(pin.id)}
      >
        <PinMarker pin={pin} isSelected={isSelected} />
      </StaticMarker>
    );
  });

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      initialRegion={region}
      userInterfaceStyle={mode}
      // Android throws when the padding is set before the map is ready.
      mapPadding={isReady ? { top: 0, right: 0, bottom: bottomInset, left: 0 } : undefined}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      onMapReady={() => setIsReady(true)}
      style={StyleSheet.absoluteFill}
    >
      {isReady && (
        <StaticMarker point={centre}>
          <PositionMarker />
        </StaticMarker>
      )}
      {isReady && pinMarkers}
    </MapView>
  );
}

export function DeviceMapView(props: MapViewProps) {
  const { mode } = useTheme().theme;
  // Android reads `userInterfaceStyle` only when it creates the map.
  return <GoogleMap key={mode} mode={mode} {...props} />;
}
