import { isRunActive, type ImportRun } from '@daykeep/state/import';
import {
  Banner,
  Button,
  EmptyState,
  Screen,
  ScrollBody,
  Stack,
  useAnnouncement,
  useConfirm,
  type Action,
  type ColorName,
  type IconComponent,
} from '@daykeep/ui';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileUp from 'lucide-react-native/icons/file-up';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ProgressCard } from '../common/ProgressCard';
import { useAppNavigation } from '../navigation/hooks';
import { describeRun } from './importKinds';

interface StatusStyle {
  title: string;
  icon: IconComponent;
  color: ColorName;
  message?: string;
}

const HEADER = { title: 'Import', variant: 'compact' } as const;
const KEEP_OPEN_MESSAGE = 'Keep Daykeep open until this finishes.';

const STATUS_STYLES: Record<ImportRun['status'], StatusStyle> = {
  importing: { title: 'Importing…', icon: FileUp, color: 'accent', message: KEEP_OPEN_MESSAGE },
  imported: { title: 'Import complete', icon: CircleCheck, color: 'success' },
  importFailed: {
    title: 'The import stopped partway',
    icon: CircleAlert,
    color: 'danger',
    message:
      'Free up some space on this phone and import the file again. Nothing will be added twice.',
  },
  undoing: { title: 'Undoing…', icon: Undo2, color: 'accent', message: KEEP_OPEN_MESSAGE },
  undone: {
    title: 'Import undone',
    icon: Undo2,
    color: 'accent',
    message: 'What this import added or changed is back as it was.',
  },
  undoFailed: {
    title: 'Couldn’t undo all of it',
    icon: CircleAlert,
    color: 'danger',
    message: 'Free up some space on this phone and try again.',
  },
};

interface ResultStepProps {
  run: ImportRun;
  onUndo: () => void;
  onRestart: () => void;
}

export function ResultStep({ run, onUndo, onRestart }: ResultStepProps): ReactNode {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { message = `${describeRun(run)}.`, ...style } = STATUS_STYLES[run.status];
  useAnnouncement(style.title);

  async function confirmUndo(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Undo this import?',
      message: `Everything added from ${run.sourceName} is removed, with any edits you’ve made to it since.`,
      confirmLabel: 'Undo import',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) onUndo();
  }

  if (isRunActive(run)) {
    return (
      <Screen header={HEADER}>
        <ScrollBody>
          <Stack gap="none" justify="center" style={styles.progress}>
            <Stack>
              <EmptyState {...style} message={message} />
            </Stack>
            <ProgressCard label={run.sourceName} percent={run.percent} />
          </Stack>
        </ScrollBody>
      </Screen>
    );
  }

  const close = (): void => navigation.goBack();
  const retryActions: Partial<Record<ImportRun['status'], Action>> = {
    importFailed: { label: 'Import again', onPress: onRestart },
    undoFailed: { label: 'Try again', onPress: onUndo },
  };
  const retryAction = retryActions[run.status];
  const [mainAction, otherAction] = retryAction
    ? [retryAction, { label: 'Close', onPress: close }]
    : [
        { label: 'Done', onPress: close },
        { label: 'Import another file', onPress: onRestart },
      ];
  const buttons = (
    <>
      <Button {...mainAction} />
      <Button {...otherAction} variant="secondary" />
    </>
  );
  return (
    <Screen header={HEADER} footer={buttons}>
      <ScrollBody>
        <EmptyState {...style} message={message} />
        {run.kind === 'passwords' ? (
          <Banner
            tone="warning"
            title="Delete the file you exported"
            message={`Anyone who opens ${run.sourceName} can read your passwords. Delete it from your files, their bin and any cloud folder.`}
          />
        ) : null}
        {run.status === 'undone' || run.status === 'undoFailed' ? null : (
          <Button
            label="Undo this import"
            variant="text"
            color="danger"
            icon={Undo2}
            onPress={confirmUndo}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ progress: { flexGrow: 1 } });
