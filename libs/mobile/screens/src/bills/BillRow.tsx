import { usePlatformServices } from '@daykeep/core/platform';
import { getBillOccurrenceKey, isDueSoon, type BillOccurrence } from '@daykeep/domain/bills';
import { useFormatter, useToday } from '@daykeep/state/app';
import { ActionSheet, Button, ListRow, spacing, Text, useDeferredCheck } from '@daykeep/ui';
import Check from 'lucide-react-native/icons/check';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { BILL_LABELS, describeOccurrence } from './billLabels';
import { BillAmount, BillIcon } from './BillParts';
import { useOccurrenceActions } from './useOccurrenceActions';

interface BillRowProps extends BillOccurrence {
  /** Among events and tasks the row says that it is a bill, and has no button. */
  isInAgenda?: boolean;
}

/** One occurrence. Pressing it opens its menu. */
export const BillRow = memo(function BillRow(props: BillRowProps): ReactNode {
  // The key keeps a recycled row from inheriting a pending payment or an open menu.
  return <OccurrenceRow key={getBillOccurrenceKey(props.bill.id, props.date)} {...props} />;
});

function OccurrenceRow({ isInAgenda, ...occurrence }: BillRowProps): ReactNode {
  const { bill, date, status } = occurrence;
  const today = useToday();
  const formatter = useFormatter();
  const { haptics } = usePlatformServices();
  const [isMenuVisible, setMenuVisible] = useState(false);
  const { recordPayment, menuActions } = useOccurrenceActions(occurrence);
  // The row holds its position for a moment, so a double tap cannot pay the row below it.
  const { isChecked, setChecked, rowStyle } = useDeferredCheck(bill.id, false, recordPayment);

  const labels = BILL_LABELS[bill.type];
  const isOpen = status === 'open';
  const isOverdue = isOpen && date < today;
  const hasButton = !isInAgenda && isOpen && isDueSoon(date, today);
  const dueText = describeOccurrence(occurrence, today, formatter);
  const buttonLabel = isChecked ? labels.paid : labels.pay;
  const showsPlusSign = bill.type === 'income';

  function startPayment(): void {
    haptics.trigger('success');
    setChecked(true);
  }

  const subtitle = (
    <Text variant="caption" color="textMuted" isTabular>
      {hasButton && `${formatter.formatMoney(bill.amountCents, { showsPlusSign })} · `}
      <Text
        variant="caption"
        color={isOverdue ? 'warning' : 'textMuted'}
        weight={isOverdue ? 'semibold' : 'regular'}
      >
        {isInAgenda && isOpen ? `${labels.noun} ${dueText.replace(/^Due/, 'due')}` : dueText}
      </Text>
    </Text>
  );
  const button = hasButton && (
    <Button
      label={buttonLabel}
      aria-label={`${buttonLabel} ${bill.title}, ${dueText}`}
      variant="secondary"
      size="small"
      icon={isChecked ? Check : undefined}
      color={isChecked ? 'success' : undefined}
      onPress={startPayment}
      style={styles.button}
    />
  );
  return (
    <Animated.View style={rowStyle}>
      <ListRow
        title={bill.title}
        subtitle={subtitle}
        leading={<BillIcon bill={bill} />}
        trailing={!hasButton && <BillAmount bill={bill} isMuted={!isOpen} />}
        trailingControl={button}
        isDisabled={isChecked}
        onPress={() => setMenuVisible(true)}
      />
      <ActionSheet
        title={`${bill.title} · ${formatter.formatDate(date, 'dayMonth')}`}
        actions={menuActions}
        isVisible={isMenuVisible}
        onClose={() => setMenuVisible(false)}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ button: { marginRight: spacing.xs } });
