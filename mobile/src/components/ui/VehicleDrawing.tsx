import { buildVehicleSvg, VEHICLE_SVG_ASPECT_RATIO } from '@tickover/contracts/drawing';
import type { Vehicle } from '@tickover/contracts/vehicles';
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

interface VehicleDrawingProps {
  vehicle: Pick<Vehicle, 'bodyStyle' | 'colour'>;
  /** The drawing shrinks below this width when its parent is narrower. */
  width: number;
}

export function VehicleDrawing({ vehicle, width }: VehicleDrawingProps) {
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.drawing, { width }]}>
      <SvgXml xml={buildVehicleSvg(vehicle, gradientId)} width="100%" height="100%" />
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { flexShrink: 1, maxWidth: '100%', aspectRatio: VEHICLE_SVG_ASPECT_RATIO },
});
