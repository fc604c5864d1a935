import { Stack, Text } from '@daykeep/ui';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { FeatureLine, type FeatureLineProps } from './FeatureLine';

export const PRIVACY_SUMMARY =
  'Daykeep is free. It collects no data and shares none with third parties.';

const STATEMENTS: FeatureLineProps[] = [
  {
    icon: EyeOff,
    color: 'teal',
    title: 'No tracking',
    description: 'There are no ads, analytics or crash reports.',
  },
  {
    icon: Smartphone,
    color: 'blue',
    title: 'On your phone',
    description:
      'What you add is stored on this phone, encrypted. If you use Daykeep offline only, it leaves the phone only when you export or share it.',
  },
  {
    icon: Lock,
    color: 'secure',
    title: 'Only you can read it',
    description:
      'If you sign in, your items and files are encrypted before they sync. Your app password never leaves your phone, so the server can’t read them.',
  },
  {
    icon: Server,
    color: 'slate',
    title: 'What the server sees',
    description:
      'Your email address, the network address you connect from, and each item’s kind, size and the times it changed. Your email address only identifies your account and receives your codes.',
  },
  {
    icon: Sparkles,
    color: 'amber',
    title: 'When you ask the assistant',
    description:
      'Your question and a summary of your day, with titles, times and amounts, are readable to the server and its assistant model while they answer. Daykeep’s server doesn’t keep them. Passwords and vault documents are never included.',
  },
  {
    icon: Trash,
    color: 'pink',
    title: 'Deleting',
    description:
      'Deleted items are erased after 30 days. “Delete all data” in Settings erases this phone and your account at once.',
  },
];

export function PrivacyStatement(): ReactNode {
  return (
    <Stack gap="xl">
      <Text>{PRIVACY_SUMMARY}</Text>
      {STATEMENTS.map((statement) => (
        <FeatureLine key={statement.title} {...statement} />
      ))}
    </Stack>
  );
}
