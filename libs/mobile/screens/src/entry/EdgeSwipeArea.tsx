import { sizes, spacing } from '@daykeep/ui';
import { NavigationContext } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

const SWIPE_DISTANCE = 64;

/** The back swipe of iOS, for a screen outside the navigator. It covers only the left gutter. */
export function EdgeSwipeArea({ onSwipe }: { onSwipe: () => void }): ReactNode {
  const isInNavigator = useContext(NavigationContext) !== undefined;
  const top = useSafeAreaInsets().top + sizes.headerBar;
  const gesture = usePanGesture({
    activeOffsetX: 12,
    onDeactivate: ({ translationX, canceled }) => {
      'worklet';
      if (translationX > SWIPE_DISTANCE && !canceled) scheduleOnRN(onSwipe);
    },
    testID: 'edge-swipe',
  });
  if (Platform.OS !== 'ios' || isInNavigator) return null;

  return (
    <View style={[styles.area, { top }]}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.fill} />
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', left: 0, bottom: 0, width: spacing.gutter },
  fill: { flex: 1 },
});
