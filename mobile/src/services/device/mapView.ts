import type { IoniconsIconName } from '@react-native-vector-icons/ionicons';

import type { Coordinates } from './locator';

export interface MapPin extends Coordinates {
  id: string;
  /** A price or other short text. A pin has a label, an icon or both. */
  label?: string;
  icon?: IoniconsIconName;
  accessibilityLabel: string;
  /** Marks the best pin, such as the cheapest. */
  isHighlighted?: boolean;
}

/** The view fills its parent, and frames `centre` and every pin whenever they change. */
export interface MapViewProps {
  /** The user's position or the searched place, drawn as a dot. */
  centre: Coordinates;
  pins: MapPin[];
  selectedPinId?: string | null;
  onPinPress: (pinId: string) => void;
  /** The height, in points, of whatever covers the bottom of the map. */
  bottomInset?: number;
}
