import type { RecordType } from '@daykeep/domain/records';
import type { AppNavigation } from './hooks';

type RecordOpener = (navigation: AppNavigation, id: string) => void;

const RECORD_OPENERS = {
  bill: (navigation, billId) => navigation.navigate('BillEditor', { billId }),
  document: (navigation, documentId) => navigation.navigate('DocumentDetail', { documentId }),
  event: (navigation, eventId) => navigation.navigate('EventEditor', { eventId }),
  goal: (navigation, goalId) => navigation.navigate('GoalDetail', { goalId }),
  habit: (navigation, habitId) => navigation.navigate('HabitDetail', { habitId }),
  note: (navigation, noteId) => navigation.navigate('NoteDetail', { noteId }),
  project: (navigation, projectId) => navigation.navigate('ProjectDetail', { projectId }),
  task: (navigation, taskId) => navigation.navigate('TaskEditor', { taskId }),
  transaction: (navigation, transactionId) =>
    navigation.navigate('TransactionEditor', { transactionId }),
} satisfies Partial<Record<RecordType, RecordOpener>>;

export type OpenableRecordType = keyof typeof RECORD_OPENERS;

export function openRecord(navigation: AppNavigation, type: OpenableRecordType, id: string): void {
  RECORD_OPENERS[type](navigation, id);
}
