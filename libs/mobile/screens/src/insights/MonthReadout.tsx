import { addLocalMonths } from '@daykeep/domain/dates';
import { getMonthRange, type TransactionKind } from '@daykeep/domain/finance';
import { useFormatter } from '@daykeep/state/app';
import { IconButton, Inline, Text, Touchable } from '@daykeep/ui';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../navigation/hooks';

interface MonthReadoutProps {
  month: string;
  /** One line for each of the month's values. */
  lines: string[];
  /** The kinds of transaction that the month opens. Undefined opens all. */
  kinds?: TransactionKind[];
  isFirst: boolean;
  isLast: boolean;
  /** `monthCount` is 1 for the next month and -1 for the previous. */
  onMove: (monthCount: number) => void;
}

/** A chart's selected month, which opens its transactions, between buttons for its neighbours. */
export function MonthReadout({
  month,
  lines,
  kinds,
  isFirst,
  isLast,
  onMove,
}: MonthReadoutProps): ReactNode {
  const navigation = useAppNavigation();
  const { formatDate } = useFormatter();
  const title = formatDate(month, 'monthYear');
  const filter = { ...getMonthRange(month), kinds };
  const getMoveLabel = (monthCount: number): string =>
    `Show ${formatDate(addLocalMonths(month, monthCount), 'monthYear')}`;

  return (
    <Inline gap="none" style={styles.row}>
      <IconButton
        icon={ChevronLeft}
        label={getMoveLabel(-1)}
        isDisabled={isFirst}
        onPress={() => onMove(-1)}
      />
      <Touchable
        aria-label={[title, ...lines].join(', ')}
        aria-live="polite"
        accessibilityHint="Opens these transactions"
        onPress={() => navigation.navigate('TransactionList', { title, filter })}
        style={styles.month}
      >
        <Text variant="small" weight="semibold" color="accent" align="center">
          {title}
        </Text>
        {lines.map((line, index) => (
          <Text key={index} variant="caption" color="textMuted" align="center" isTabular>
            {line}
          </Text>
        ))}
      </Touchable>
      <IconButton
        icon={ChevronRight}
        label={getMoveLabel(1)}
        isDisabled={isLast}
        onPress={() => onMove(1)}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  // The touch targets overflow the line, so the arrows align with the chart's edges.
  row: { marginHorizontal: -12, paddingTop: 8 },
  month: { flex: 1, justifyContent: 'center' },
});
