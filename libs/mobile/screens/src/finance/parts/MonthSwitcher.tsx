import { addLocalMonths, getLocalMonth } from '@daykeep/domain/dates';
import { useFormatter, useToday } from '@daykeep/state/app';
import { IconButton, Inline, Text, Touchable } from '@daykeep/ui';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

export interface MonthSwitcherProps {
  month: string;
  onMonthChange: (month: string) => void;
}

export function MonthSwitcher({ month, onMonthChange }: MonthSwitcherProps): ReactNode {
  const currentMonth = getLocalMonth(useToday());
  const { formatDate } = useFormatter();
  const label = (
    <Text
      variant="small"
      weight="semibold"
      color={month === currentMonth ? 'text' : 'accent'}
      maxFontSizeMultiplier={1.4}
    >
      {formatDate(month, 'monthShortYear')}
    </Text>
  );
  return (
    <Inline gap="none" style={styles.switcher}>
      <IconButton
        icon={ChevronLeft}
        label="Previous month"
        onPress={() => onMonthChange(addLocalMonths(month, -1))}
      />
      {month === currentMonth ? (
        label
      ) : (
        <Touchable
          accessibilityHint="Returns to this month"
          onPress={() => onMonthChange(currentMonth)}
          style={styles.label}
        >
          {label}
        </Touchable>
      )}
      <IconButton
        icon={ChevronRight}
        label="Next month"
        onPress={() => onMonthChange(addLocalMonths(month, 1))}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  // The touch targets overflow the line, so the arrows align with the text beside them.
  switcher: { margin: -12 },
  label: { justifyContent: 'center' },
});
