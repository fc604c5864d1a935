import type { SecretKey } from '@daykeep/core/keys';
import { getSiteHost } from '@daykeep/domain/passwords';
import { useRecord, useRuntime } from '@daykeep/state/app';
import { decryptPasswordEntry, savePasswordEdits } from '@daykeep/state/passwords';
import { Card, HeaderButton, IconButton, Screen, ScrollBody, Section, Text } from '@daykeep/ui';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { DetailHeading } from '../../common/DetailHeading';
import { MissingRecordScreen } from '../../common/MissingRecordScreen';
import { useAttemptWrite } from '../../common/useAttemptWrite';
import { useDeleteWithUndo } from '../../common/useUndoableWrite';
import { useAppNavigation, useBackAction } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/RouteTable';
import { VaultGate } from '../../unlock/VaultGate';
import { ConflictCopyNotice } from '../../vault/ConflictCopyNotice';
import { EntryIcon } from '../EntryIcon';
import { CredentialRows } from './CredentialRows';
import { PasswordHistory } from './PasswordHistory';
import { StrengthRow } from './StrengthRow';

export function PasswordDetailScreen({ route }: ScreenProps<'PasswordDetail'>): ReactNode {
  const { entryId } = route.params;
  return (
    <VaultGate scope="passwords">
      {(vaultKey) => <PasswordDetail key={entryId} entryId={entryId} vaultKey={vaultKey} />}
    </VaultGate>
  );
}

function FilledStar(props: { size?: number; color?: string }): ReactNode {
  return <Star {...props} fill={props.color} />;
}

function PasswordDetail({
  entryId,
  vaultKey,
}: {
  entryId: string;
  vaultKey: SecretKey;
}): ReactNode {
  const navigation = useAppNavigation();
  const back = useBackAction();
  const { database } = useRuntime();
  const attemptWrite = useAttemptWrite();
  const deleteWithUndo = useDeleteWithUndo();
  const record = useRecord('passwordEntry', entryId);
  const entry = record && decryptPasswordEntry(database.crypto, vaultKey, record);
  if (!entry) return <MissingRecordScreen />;
  const { title, note, isFavorite } = entry.content;

  function removeEntry(): void {
    // A snackbar outlives the unlock, so it does not name the entry.
    if (deleteWithUndo('passwordEntry', entryId, 'Password deleted')) navigation.goBack();
  }

  function keepCopy(): void {
    attemptWrite(() =>
      database.records.update('passwordEntry', entryId, { conflictOfId: undefined }),
    );
  }

  const actions = (
    <>
      <IconButton
        icon={isFavorite ? FilledStar : Star}
        color={isFavorite ? 'amber' : undefined}
        label={isFavorite ? 'Remove from favourites' : 'Add to favourites'}
        onPress={() =>
          attemptWrite(() =>
            savePasswordEdits(database, vaultKey, entry, { isFavorite: !isFavorite }),
          )
        }
      />
      <IconButton icon={Trash} label="Delete password" onPress={removeEntry} />
      <HeaderButton
        label="Edit"
        onPress={() => navigation.navigate('PasswordEditor', { entryId })}
      />
    </>
  );
  return (
    <Screen header={{ title, variant: 'detail', back, actions }}>
      <ScrollBody>
        <DetailHeading
          icon={<EntryIcon title={title} size={56} />}
          title={title}
          subtitle={getSiteHost(entry.content.site)}
        />
        {entry.record.conflictOfId && (
          <ConflictCopyNotice onKeep={keepCopy} onRemove={removeEntry} />
        )}
        <CredentialRows content={entry.content} />
        <StrengthRow entry={entry} vaultKey={vaultKey} />
        {note !== '' && (
          <Section title="Note">
            <Card>
              <Text variant="small" selectable>
                {note}
              </Text>
            </Card>
          </Section>
        )}
        <PasswordHistory content={entry.content} />
      </ScrollBody>
    </Screen>
  );
}
