import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CountBadge } from '../feedback/Badge';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { createStyles } from '../theme/createStyles';
import { spacing } from '../theme/metrics';

export interface TabItem<Key extends string = string> {
  key: Key;
  label: string;
  icon: IconComponent;
  badgeCount?: number;
}

interface TabBarProps<Key extends string> {
  tabs: readonly TabItem<Key>[];
  activeKey: Key;
  onSelect: (key: Key) => void;
}

export function TabBar<Key extends string>({
  tabs,
  activeKey,
  onSelect,
}: TabBarProps<Key>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {tabs.map((tab) => (
        <Tab key={tab.key} tab={tab} isActive={tab.key === activeKey} onSelect={onSelect} />
      ))}
    </View>
  );
}

interface TabProps<Key extends string> {
  tab: TabItem<Key>;
  isActive: boolean;
  onSelect: (key: Key) => void;
}

function TabButton<Key extends string>({ tab, isActive, onSelect }: TabProps<Key>): ReactNode {
  const styles = useStyles();
  const { key, label, icon, badgeCount = 0 } = tab;
  return (
    <Touchable
      role="tab"
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount} unread` : label}
      aria-selected={isActive}
      onPress={() => onSelect(key)}
      style={styles.tab}
    >
      <View collapsable={false} style={[styles.pill, isActive && styles.activePill]}>
        <Icon icon={icon} color={isActive ? 'accent' : 'textMuted'} />
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <CountBadge count={badgeCount} />
          </View>
        )}
      </View>
      <Text
        variant="micro"
        weight={isActive ? 'semibold' : 'medium'}
        color={isActive ? 'text' : 'textMuted'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </Touchable>
  );
}

// The bar renders on every navigation inside a tab. The assertion keeps the type parameter.
const Tab = memo(TabButton) as typeof TabButton;

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 7 },
  pill: { width: 56, height: 30, borderRadius: 15, alignItems: 'center', justifyContent: 'center' },
  activePill: { backgroundColor: colors.accentSurface },
  badge: { position: 'absolute', top: -3, left: 32 },
}));
