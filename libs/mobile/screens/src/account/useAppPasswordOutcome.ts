import type { AppPasswordOutcome } from '@daykeep/core/account';
import { useSnackbar } from '@daykeep/ui';
import { useState } from 'react';
import { useLeaveScreen } from '../settings/useLeaveScreen';

const PROBLEM_MESSAGES: Record<Exclude<AppPasswordOutcome, 'saved'>, string> = {
  changedElsewhere:
    'Your app password was just changed on another phone, so nothing was changed here. Use the one you chose there.',
  unconfirmed:
    'The connection dropped before the server answered, so the new password may have been saved. Keep a note of it and try again.',
  codeRequired:
    'The server went back to an earlier app password. Go back to Settings, tap Sync now and confirm by email first.',
};

/** Leaves the screen when the password was saved, and otherwise holds the message to show. */
export function useAppPasswordOutcome(): {
  problemMessage: string | null;
  reportOutcome(outcome: AppPasswordOutcome): void;
} {
  const leaveScreen = useLeaveScreen();
  const showSnackbar = useSnackbar();
  const [problemMessage, setProblemMessage] = useState<string | null>(null);

  function reportOutcome(outcome: AppPasswordOutcome): void {
    if (outcome !== 'saved') return setProblemMessage(PROBLEM_MESSAGES[outcome]);
    showSnackbar({ message: 'App password changed' });
    leaveScreen();
  }

  return { problemMessage, reportOutcome };
}
