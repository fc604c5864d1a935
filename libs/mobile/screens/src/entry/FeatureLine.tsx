import { IconTile, Inline, Stack, Text, type ColorName, type IconComponent } from '@daykeep/ui';
import type { ReactNode } from 'react';

export interface FeatureLineProps {
  icon: IconComponent;
  color: ColorName;
  title: string;
  description: string;
}

export function FeatureLine({ icon, color, title, description }: FeatureLineProps): ReactNode {
  return (
    <Inline gap="md" align="flex-start">
      <IconTile icon={icon} color={color} />
      <Stack gap="none" flex={1}>
        <Text weight="semibold">{title}</Text>
        <Text variant="small" color="textMuted">
          {description}
        </Text>
      </Stack>
    </Inline>
  );
}
