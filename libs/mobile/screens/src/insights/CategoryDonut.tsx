import type { CategoryAmount } from '@daykeep/domain/finance';
import { Text, useTheme } from '@daykeep/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';
import { MoneyText } from '../finance/parts/MoneyText';

const RADIUS = 92;
const INNER_RADIUS = 66;
/** A larger total needs smaller type to fit inside the ring. */
const MAX_TITLE_CENTS = 99_999_99;

interface CategoryDonutProps {
  /** Each amount is positive. */
  slices: CategoryAmount[];
  totalCents: number;
}

export function CategoryDonut({ slices, totalCents }: CategoryDonutProps): ReactNode {
  const { colors } = useTheme();
  const data = slices.map(({ category, amountCents }) => ({
    value: amountCents,
    color: colors[category?.color ?? 'slate'],
  }));
  return (
    <View>
      <PieChart
        data={data.length > 0 ? data : [{ value: 1, color: colors.track }]}
        donut
        radius={RADIUS}
        innerRadius={INNER_RADIUS}
        innerCircleColor={colors.surface}
        strokeColor={colors.surface}
        strokeWidth={2}
      />
      <View style={[StyleSheet.absoluteFill, styles.center]}>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.2}>
          Spent
        </Text>
        <MoneyText
          variant={Math.abs(totalCents) > MAX_TITLE_CENTS ? 'caption' : 'title'}
          amountCents={totalCents}
          maxFontSizeMultiplier={1}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
});
