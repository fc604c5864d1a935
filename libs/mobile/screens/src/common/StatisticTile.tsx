import { Card, Icon, Text, type ColorName, type IconComponent } from '@daykeep/ui';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

const MIN_TILE_WIDTH = 84;
const VALUE_CHARACTER_WIDTH = 20;

interface StatisticTileProps {
  icon: IconComponent;
  color: ColorName;
  value: string;
  label: string;
}

/** One of several equally wide figures in a wrapping row. */
export function StatisticTile({ icon, color, value, label }: StatisticTileProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  // A value that is wider than its share of the row widens the tile instead of breaking.
  const minWidth = Math.max(MIN_TILE_WIDTH, value.length * VALUE_CHARACTER_WIDTH) * fontScale;
  return (
    <Card aria-label={`${label}: ${value}`} style={[styles.tile, { minWidth }]}>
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
  tile: { flexGrow: 1, flexBasis: 0, paddingVertical: 12, paddingLeft: 12, paddingRight: 4 },
  value: { marginTop: 6 },
});
