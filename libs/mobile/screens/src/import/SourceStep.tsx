import type { ImportRun } from '@daykeep/state/import';
import {
  Banner,
  Button,
  EmptyState,
  IconTile,
  ListRow,
  RowGroup,
  Screen,
  ScrollBody,
  Section,
  SkeletonRows,
  Text,
} from '@daykeep/ui';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { useBackAction } from '../navigation/hooks';
import { describeRun, getKindStyle, IMPORT_KINDS, type ImportKind } from './importKinds';
import type { ImportFileSelection } from './useImportFiles';

const READING_LABEL = 'Reading on this phone';
const PRIVACY_NOTE =
  'Files are read on this phone, and you see a preview before anything is added.';

interface SourceStepProps {
  /** Only chooses the guidance: a file of any kind is recognized. */
  kind: ImportKind | undefined;
  selection: ImportFileSelection;
  lastRun: ImportRun | null;
  onOpenLastRun: () => void;
}

function KindList({ onSelect }: { onSelect: (kind: string) => void }): ReactNode {
  return (
    <RowGroup>
      {Object.entries(IMPORT_KINDS).map(([kind, { title, formats, icon, color }]) => (
        <ListRow
          key={kind}
          title={title}
          subtitle={formats}
          leading={<IconTile icon={icon} color={color} />}
          hasChevron
          onPress={() => onSelect(kind)}
        />
      ))}
    </RowGroup>
  );
}

export function SourceStep({
  kind,
  selection,
  lastRun,
  onOpenLastRun,
}: SourceStepProps): ReactNode {
  const back = useBackAction();
  const { isReading, errorMessage } = selection;
  const pickFiles = (chosenKind: string): Promise<void> =>
    selection.pickFiles(chosenKind === 'notes');
  const style = kind && IMPORT_KINDS[kind];
  const choices = style ? (
    <EmptyState
      icon={style.icon}
      color={style.color}
      title={style.title}
      message={style.instructions}
    />
  ) : (
    <KindList onSelect={pickFiles} />
  );
  const pickButton = kind && (
    <Button
      label={kind === 'notes' ? 'Choose files' : 'Choose a file'}
      icon={FileUp}
      isLoading={isReading}
      onPress={() => pickFiles(kind)}
    />
  );

  return (
    <Screen header={{ title: 'Import', back }} footer={pickButton}>
      <ScrollBody>
        {errorMessage ? (
          <Banner tone="error" title="Nothing was imported" message={errorMessage} />
        ) : null}
        {isReading ? <SkeletonRows label={READING_LABEL} /> : choices}
        <Text variant="caption" color="textMuted" align="center">
          {isReading ? `${READING_LABEL}…` : PRIVACY_NOTE}
        </Text>
        {lastRun && lastRun.status !== 'undone' ? (
          <Section title="Last import">
            <RowGroup>
              <ListRow
                title={lastRun.sourceName}
                subtitle={lastRun.status === 'imported' ? describeRun(lastRun) : 'Not finished'}
                leading={
                  <IconTile
                    icon={getKindStyle(lastRun.kind).icon}
                    color={getKindStyle(lastRun.kind).color}
                  />
                }
                hasChevron
                onPress={onOpenLastRun}
              />
            </RowGroup>
          </Section>
        ) : null}
      </ScrollBody>
    </Screen>
  );
}
