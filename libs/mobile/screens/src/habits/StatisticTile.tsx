import { Card, Icon, Text, type ColorName, type IconComponent } from '@daykeep/ui';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

interface StatisticTileProps {
  icon: IconComponent;
  color: ColorName;
  value: string;
  label: string;
}

/** One of several figures in a wrapping row. */
export function StatisticTile({ icon, color, value, label }: StatisticTileProps): ReactNode {
  return (
    <Card aria-label={`${label}: ${value}`} style={styles.tile}>
      <Icon icon={icon} color={color} size={20} />
      <Text variant="titleLarge" isTabular style={styles.value}>
        {value}
      </Text>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, paddingVertical: 12, paddingLeft: 12, paddingRight: 4 },
  value: { marginTop: 6 },
});
