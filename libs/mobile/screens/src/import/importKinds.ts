import type { ImportSource } from '@daykeep/domain/import';
import { formatCount } from '@daykeep/domain/text';
import type { ImportRun } from '@daykeep/state/import';
import type { ColorName, IconComponent } from '@daykeep/ui';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import KeyRound from 'lucide-react-native/icons/key-round';
import Landmark from 'lucide-react-native/icons/landmark';
import ListChecks from 'lucide-react-native/icons/list-checks';
import NotebookText from 'lucide-react-native/icons/notebook-text';

export interface ImportKindStyle {
  title: string;
  formats: string;
  /** How to get such a file. */
  instructions: string;
  noun: string;
  icon: IconComponent;
  color: ColorName;
}

export const IMPORT_KINDS = {
  statement: {
    title: 'Bank statement',
    formats: 'CSV, OFX, QFX or QIF',
    instructions:
      'Download your transactions from your bank or budget app as CSV, OFX, QFX or QIF. Statements can overlap: nothing is added twice.',
    noun: 'transaction',
    icon: Landmark,
    color: 'green',
  },
  passwords: {
    title: 'Passwords',
    formats: 'From a browser or password manager',
    instructions:
      'Export a CSV file from Bitwarden, Chrome, Firefox, Apple Passwords, LastPass, 1Password or KeePassXC. Bitwarden’s JSON works too.',
    noun: 'password',
    icon: KeyRound,
    color: 'secure',
  },
  calendar: {
    title: 'Calendar',
    formats: 'ICS from Google, Apple or Outlook',
    instructions:
      'Export an ICS file from Google Calendar, Apple Calendar or Outlook. Importing it again later updates the same events.',
    noun: 'event',
    icon: CalendarDays,
    color: 'blue',
  },
  notes: {
    title: 'Notes',
    formats: 'Markdown files, several at once',
    instructions: 'Choose as many Markdown files as you like. Their links and tags come with them.',
    noun: 'note',
    icon: NotebookText,
    color: 'amber',
  },
  tasks: {
    title: 'Daykeep export',
    formats: 'Finance, tasks or notes, as CSV or JSON',
    instructions: 'Choose a CSV or JSON file that you exported from Reports in Daykeep.',
    noun: 'task',
    icon: ListChecks,
    color: 'teal',
  },
} satisfies Record<string, ImportKindStyle>;

export type ImportKind = keyof typeof IMPORT_KINDS;

export function getKindStyle(kind: ImportSource['kind']): ImportKindStyle {
  return IMPORT_KINDS[kind === 'transactions' ? 'statement' : kind];
}

/** Returns text such as "3 events added, 1 updated, 2 skipped". */
export function describeRun({ kind, countsByAction, skippedCount }: ImportRun): string {
  const otherCounts = {
    updated: countsByAction.update,
    removed: countsByAction.remove,
    skipped: skippedCount,
  };
  const otherParts = Object.entries(otherCounts)
    .filter(([, count]) => count > 0)
    .map(([label, count]) => `${count.toLocaleString()} ${label}`);
  return [`${formatCount(countsByAction.add, getKindStyle(kind).noun)} added`, ...otherParts].join(
    ', ',
  );
}
