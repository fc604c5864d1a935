import type { SecretKey } from '@daykeep/core/keys';
import type { SkippedItem, StatementMapping } from '@daykeep/domain/import';
import { useAppSelector } from '@daykeep/state/app';
import { selectOpenAccounts } from '@daykeep/state/finance';
import type { ImportPlan, PlannedWrite } from '@daykeep/state/import';
import {
  Banner,
  CardRow,
  getRowPosition,
  ListBody,
  Screen,
  SegmentedControl,
  SkeletonRows,
  spacing,
  Stack,
  Text,
} from '@daykeep/ui';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useScreenBackButton } from '../../common/useBackButton';
import { getKindStyle } from '../importKinds';
import type { LoadedSource } from '../useImportFiles';
import { ColumnsStep } from './ColumnsStep';
import { ConfirmButton } from './ConfirmButton';
import { PreviewRow } from './PreviewRow';
import { SourceSummary } from './SourceSummary';
import { StatementOptions } from './StatementOptions';
import { useImportPreview } from './useImportPreview';

type ListName = 'writes' | 'skippedItems';

interface PreviewStepProps extends LoadedSource {
  vaultKey?: SecretKey;
  onCancel: () => void;
  onConfirm: (plan: ImportPlan) => void;
}

export function PreviewStep({
  source,
  sourceName,
  vaultKey,
  onCancel,
  onConfirm,
}: PreviewStepProps): ReactNode {
  const [firstAccount, secondAccount] = useAppSelector(selectOpenAccounts);
  const [accountId, setAccountId] = useState(
    firstAccount && !secondAccount ? firstAccount.id : null,
  );
  const [mapping, setMapping] = useState<StatementMapping | null>(null);
  const [isEditingColumns, setEditingColumns] = useState(false);
  const [chosenListName, setListName] = useState<ListName | null>(null);
  const options = useMemo(() => ({ accountId, mapping, vaultKey }), [accountId, mapping, vaultKey]);
  const { preview, isUpdating, hasFailed } = useImportPreview(source, options);
  const { plan, statement } = preview ?? {};
  const listName = chosenListName ?? (plan?.writes.length === 0 ? 'skippedItems' : 'writes');
  const items: readonly (PlannedWrite | SkippedItem)[] = useMemo(
    () => plan?.[listName] ?? [],
    [plan, listName],
  );
  const itemIndexes = useMemo(() => [...items.keys()], [items]);
  const table = source.kind === 'statement' ? source.table : null;
  const shownMapping = isUpdating ? (mapping ?? statement?.mapping) : statement?.mapping;
  const closeColumns = (): void => setEditingColumns(false);
  useScreenBackButton(isEditingColumns ? closeColumns : onCancel);

  function saveColumns(editedMapping: StatementMapping): void {
    setMapping(editedMapping);
    closeColumns();
  }

  if (table && shownMapping && isEditingColumns) {
    return (
      <ColumnsStep
        table={table}
        initialMapping={shownMapping}
        onCancel={closeColumns}
        onSave={saveColumns}
      />
    );
  }

  const header = (
    <Stack gap="lg" style={styles.header}>
      <SourceSummary kind={source.kind} sourceName={sourceName} plan={plan} />
      {hasFailed ? (
        <Banner tone="error" message="Couldn’t prepare this file. Cancel and choose it again." />
      ) : null}
      {statement && shownMapping ? (
        <StatementOptions
          accountId={accountId}
          mapping={shownMapping}
          ambiguities={statement.ambiguities}
          onChangeAccount={setAccountId}
          onChangeMapping={setMapping}
          onEditColumns={table?.columnNames ? () => setEditingColumns(true) : undefined}
        />
      ) : null}
      {plan ? (
        <SegmentedControl<ListName>
          label="Preview"
          options={[
            { value: 'writes', label: `To import (${plan.writes.length.toLocaleString()})` },
            {
              value: 'skippedItems',
              label: `Skipped (${plan.skippedItems.length.toLocaleString()})`,
            },
          ]}
          value={listName}
          onChange={setListName}
        />
      ) : null}
    </Stack>
  );
  const emptyText = (
    <Text variant="small" color="textMuted" align="center">
      {listName === 'writes' ? 'This file has nothing new.' : 'Nothing is skipped.'}
    </Text>
  );
  const confirmButton = preview && (
    <ConfirmButton
      preview={preview}
      noun={getKindStyle(source.kind).noun}
      hasAccount={accountId !== null}
      isUpdating={isUpdating}
      onConfirm={onConfirm}
    />
  );

  return (
    <Screen header={{ title: 'Preview', onCancel }} footer={confirmButton}>
      <ListBody
        header={header}
        empty={plan ? emptyText : isUpdating && <SkeletonRows />}
        items={itemIndexes}
        itemGap={0}
        getKey={(index) => `${listName}/${index}`}
        renderItem={(index) => (
          <CardRow position={getRowPosition(index, items.length)}>
            {items[index] ? <PreviewRow item={items[index]} /> : null}
          </CardRow>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.md } });
