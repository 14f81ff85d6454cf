import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Touchable } from '../../../components/ui';
import { radii, sizes, spacing } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';

const MIN_SWIPE_DISTANCE = 12;

interface PanelHandleProps {
  /** Names the result of `onExpand`, which a tap also calls. */
  accessibilityLabel: string;
  onExpand: () => void;
  onCollapse: () => void;
}

/** Takes no height of its own: it lies over the top edge of the panel that follows it. */
export function PanelHandle({ accessibilityLabel, onExpand, onCollapse }: PanelHandleProps) {
  const colors = useColors();
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
    .onEnd(({ translationY }) => (translationY < 0 ? onExpand() : onCollapse()));

  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} style={styles.handle}>
        <Touchable
          role="button"
          aria-label={accessibilityLabel}
          onPress={() => onExpand()}
          style={styles.target}
        >
          <View style={[styles.bar, { backgroundColor: colors.inputBorder }]} />
        </Touchable>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: { alignSelf: 'center', zIndex: 1, marginTop: -sizes.touchTarget },
  target: {
    width: 120,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: spacing.md,
  },
  bar: { width: 40, height: 4, borderRadius: radii.round },
});
