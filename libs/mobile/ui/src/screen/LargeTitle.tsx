import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../primitives/Text';
import { spacing } from '../theme/metrics';

interface LargeTitleProps {
  title: string;
  eyebrow?: string;
  /** Width kept free for the header bar's actions. */
  trailingInset: number;
}

export function LargeTitle({ title, eyebrow, trailingInset }: LargeTitleProps): ReactNode {
  return (
    <View style={{ paddingTop: spacing.xs, paddingRight: trailingInset }}>
      {eyebrow ? (
        <Text variant="label" color="textMuted" maxFontSizeMultiplier={1.5}>
          {eyebrow}
        </Text>
      ) : null}
      <Text role="heading" variant="display" numberOfLines={3} maxFontSizeMultiplier={1.4}>
        {title}
      </Text>
    </View>
  );
}
