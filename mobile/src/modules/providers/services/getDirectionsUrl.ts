import type { Provider } from '@tickover/contracts/providers';
import { Platform } from 'react-native';

export type Destination = Pick<Provider, 'name' | 'address' | 'lat' | 'lng' | 'isPositionApproximate'>;

/** A link to the phone's own maps app. The centre of a district is no destination, so the address replaces it. */
export function getDirectionsUrl({ name, address, lat, lng, isPositionApproximate }: Destination): string {
  const destination = isPositionApproximate ? encodeURIComponent(`${name}, ${address}`) : `${lat},${lng}`;
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${destination}&dirflg=d`
    : `geo:0,0?q=${destination}`;
}
