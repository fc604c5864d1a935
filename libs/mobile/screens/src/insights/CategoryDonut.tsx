import type { CategoryAmount } from '@daykeep/domain/finance';
import { sumCents } from '@daykeep/domain/money';
import { Text, useTheme } from '@daykeep/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { MoneyText } from '../finance/parts/MoneyText';

const SIZE = 184;
const THICKNESS = 24;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - THICKNESS) / 2;
/** The space between two slices, as a fraction of the ring. */
const GAP_FRACTION = 2 / (2 * Math.PI * RADIUS);
/** A larger total needs smaller type to fit inside the ring. */
const MAX_TITLE_CENTS = 99_999_99;

interface CategoryDonutProps {
  /** Each amount is positive. */
  slices: CategoryAmount[];
  totalCents: number;
}

/** `fraction` runs clockwise from the top of the ring. */
function formatRingPoint(fraction: number): string {
  const angle = 2 * Math.PI * fraction;
  return `${CENTER + RADIUS * Math.sin(angle)} ${CENTER - RADIUS * Math.cos(angle)}`;
}

function createArcPaths(slices: CategoryAmount[]): string[] {
  const slicesCents = sumCents(slices, ({ amountCents }) => amountCents);
  let offset = 0;
  return slices.map(({ amountCents }) => {
    const share = amountCents / slicesCents;
    const start = offset + GAP_FRACTION / 2;
    const length = Math.max(0, share - GAP_FRACTION);
    offset += share;
    const largeArcFlag = length > 0.5 ? 1 : 0;
    return `M${formatRingPoint(start)}A${RADIUS} ${RADIUS} 0 ${largeArcFlag} 1 ${formatRingPoint(start + length)}`;
  });
}

/** Drawn directly: the chart library's pie mounts unused gradients for each slice, twice. */
export function CategoryDonut({ slices, totalCents }: CategoryDonutProps): ReactNode {
  const { colors } = useTheme();
  const sliceColors = slices.map(({ category }) => colors[category?.color ?? 'slate']);
  return (
    <View>
      <Svg width={SIZE} height={SIZE} fill="none" strokeWidth={THICKNESS}>
        {slices.length > 1 ? (
          createArcPaths(slices).map((path, index) => (
            <Path key={index} d={path} stroke={sliceColors[index]} />
          ))
        ) : (
          <Circle cx={CENTER} cy={CENTER} r={RADIUS} stroke={sliceColors[0] ?? colors.track} />
        )}
      </Svg>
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
