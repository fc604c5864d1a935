import { BUDGET_SOURCE_TYPE, type Notification } from '@daykeep/domain/notifications';
import { isRecordType, type RecordType } from '@daykeep/domain/records';
import { findReminderSource } from '@daykeep/state/reminders';
import type { ColorName, IconComponent } from '@daykeep/ui';
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Receipt from 'lucide-react-native/icons/receipt';
import Repeat from 'lucide-react-native/icons/repeat';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import Wallet from 'lucide-react-native/icons/wallet';
import { openTab, type AppNavigation } from '../navigation/hooks';
import { openRecord } from '../navigation/openRecord';

export type NotificationSource = Pick<Notification, 'sourceType' | 'sourceId' | 'occurrenceKey'>;

interface SourceAppearance {
  icon: IconComponent;
  color: ColorName;
}

const SOURCE_APPEARANCES: Record<string, SourceAppearance> = {
  event: { icon: CalendarDays, color: 'blue' },
  task: { icon: SquareCheckBig, color: 'teal' },
  habit: { icon: Repeat, color: 'orange' },
  bill: { icon: Receipt, color: 'indigo' },
  [BUDGET_SOURCE_TYPE]: { icon: Wallet, color: 'danger' },
};

export function getSourceAppearance(sourceType: string): SourceAppearance {
  return SOURCE_APPEARANCES[sourceType] ?? { icon: Bell, color: 'slate' };
}

/** The type of the record that `sourceId` names. Null for a source of a later app version. */
export function getSourceRecordType(sourceType: string): RecordType | null {
  if (sourceType === BUDGET_SOURCE_TYPE) return 'category';
  return isRecordType(sourceType) ? sourceType : null;
}

export function openNotificationSource(
  navigation: AppNavigation,
  { sourceType, sourceId, occurrenceKey }: NotificationSource,
): void {
  const reminderSource = findReminderSource(sourceType);
  if (sourceType === BUDGET_SOURCE_TYPE) {
    openTab(navigation, 'FinanceTab');
  } else if (sourceType === 'event' && sourceId) {
    navigation.navigate('EventEditor', { eventId: sourceId, occurrenceStartAt: occurrenceKey });
  } else if (reminderSource && sourceId) {
    openRecord(navigation, reminderSource.type, sourceId);
  }
}
