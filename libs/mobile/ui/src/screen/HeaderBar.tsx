import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion, type CSSTransitionProperties } from 'react-native-reanimated';
import { Text } from '../primitives/Text';
import { createStyles } from '../theme/createStyles';
import { durationsMs } from '../theme/metrics';
import { BackButton, HeaderButton, headerFontScale } from './HeaderButton';
import { getHeaderVariant, isTitleBesideActions, type ScreenHeader } from './ScreenHeader';

interface HeaderBarProps {
  header: ScreenHeader;
  isCollapsed: boolean;
  actionsWidth: number;
  onActionsLayout: (width: number) => void;
}

export function HeaderBar({
  header,
  isCollapsed,
  actionsWidth,
  onActionsLayout,
}: HeaderBarProps): ReactNode {
  const styles = useStyles();
  const isCompact = getHeaderVariant(header) === 'compact';
  const isOverlay = isTitleBesideActions(header);
  const isBesideEyebrow = isOverlay && Boolean(header.eyebrow) && !isCollapsed;
  const transition: CSSTransitionProperties = {
    transitionProperty: ['opacity', 'transform'],
    transitionDuration: useReducedMotion() ? 0 : durationsMs.fade,
  };

  return (
    <View style={[styles.bar, isOverlay && styles.overlay]}>
      <Animated.View style={[styles.background, !isCollapsed && styles.hidden, transition]} />
      <View style={[styles.side, (header.onCancel || header.back) && styles.leading]}>
        {header.onCancel ? (
          <HeaderButton label="Cancel" weight="regular" onPress={header.onCancel} />
        ) : (
          header.back && <BackButton {...header.back} />
        )}
      </View>
      {(isCompact || isCollapsed) && (
        <Text
          role={isCompact ? 'heading' : undefined}
          aria-hidden={!isCompact}
          weight="semibold"
          numberOfLines={1}
          maxFontSizeMultiplier={headerFontScale}
          style={styles.title}
        >
          {header.title}
        </Text>
      )}
      <View style={[styles.side, styles.trailing, { minWidth: actionsWidth }]}>
        <Animated.View
          onLayout={({ nativeEvent }) => onActionsLayout(nativeEvent.layout.width)}
          style={[styles.actions, isBesideEyebrow && styles.besideEyebrow, transition]}
        >
          {header.actions}
        </Animated.View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes }) => ({
  bar: {
    height: sizes.headerBar,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 5,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
  overlay: { marginBottom: -sizes.headerBar },
  background: {
    position: 'absolute',
    inset: 0,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  hidden: { opacity: 0 },
  side: { flex: 1, flexDirection: 'row', pointerEvents: 'box-none' },
  leading: { minWidth: 92 },
  trailing: { justifyContent: 'flex-end' },
  title: { flexShrink: 1, paddingHorizontal: 4 },
  actions: { flexDirection: 'row', alignItems: 'center' },
  besideEyebrow: { transform: [{ translateY: 16 }] },
}));
