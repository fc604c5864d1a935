import { Card, IconTile, Stack, Text, type ColorName, type IconComponent } from '@daykeep/ui';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

interface FeatureTileProps {
  icon: IconComponent;
  color: ColorName;
  title: string;
  subtitle: string;
  onPress: () => void;
}

/** One cell of the grid on More. */
export function FeatureTile({
  icon,
  color,
  title,
  subtitle,
  onPress,
}: FeatureTileProps): ReactNode {
  return (
    <Card onPress={onPress} aria-label={`${title}, ${subtitle}`} style={styles.tile}>
      <IconTile icon={icon} color={color} />
      <Stack gap="none">
        <Text weight="semibold">{title}</Text>
        <Text variant="caption" color="textMuted">
          {subtitle}
        </Text>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1, gap: 10, padding: 14 } });
