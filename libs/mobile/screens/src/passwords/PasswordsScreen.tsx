import type { SecretKey } from '@daykeep/core/keys';
import { formatCount } from '@daykeep/domain/text';
import {
  filterPasswordEntries,
  usePasswordList,
  type DecryptedEntry,
} from '@daykeep/state/passwords';
import {
  ActionSheet,
  Button,
  EmptyState,
  IconButton,
  Screen,
  SearchField,
  SectionListBody,
  SkeletonRows,
  type ListSection,
} from '@daykeep/ui';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Import from 'lucide-react-native/icons/import';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactNode } from 'react';
import { ImportLink, useImportAction } from '../common/ImportLink';
import { NoMatchesState } from '../common/NoMatchesState';
import { usePullToRefresh } from '../common/usePullToRefresh';
import { useLock } from '../lock/LockContext';
import { useAppNavigation, useBackAction } from '../navigation/hooks';
import { ReplacedKeyBanner } from '../unlock/ReplacedKeyBanner';
import { VaultGate } from '../unlock/VaultGate';
import { PasswordCheckRow } from './PasswordCheckRow';
import { getEntryKey, renderPasswordRow } from './PasswordRow';

export function PasswordsScreen(): ReactNode {
  return (
    <VaultGate scope="passwords">
      {(vaultKey) => <PasswordListView vaultKey={vaultKey} />}
    </VaultGate>
  );
}

function createSections(entries: DecryptedEntry[]): ListSection<DecryptedEntry>[] {
  const favorites = entries.filter(({ content }) => content.isFavorite);
  const others = entries.filter(({ content }) => !content.isFavorite);
  const otherNoun = favorites.length > 0 ? 'other password' : 'password';
  return [
    { key: 'favorites', title: 'Favourites', items: favorites },
    { key: 'others', title: formatCount(others.length, otherNoun), items: others },
  ];
}

function PasswordListView({ vaultKey }: { vaultKey: SecretKey }): ReactNode {
  const navigation = useAppNavigation();
  const back = useBackAction();
  const { lock } = useLock();
  const refreshProps = usePullToRefresh();
  const { entries, check } = usePasswordList(vaultKey);
  const [query, setQuery] = useState('');
  const [isMenuVisible, setMenuVisible] = useState(false);
  const sections = useMemo(
    () => createSections(filterPasswordEntries(entries ?? [], query)),
    [entries, query],
  );
  const hasEntries = entries !== null && entries.length > 0;
  const importAction = useImportAction('passwords');

  const emptyState = hasEntries ? (
    <NoMatchesState pluralNoun="passwords" />
  ) : (
    <EmptyState
      icon={KeyRound}
      color="secure"
      title="No passwords yet"
      message="Add one, or bring them over from your browser or password manager."
    >
      <ImportLink kind="passwords" />
    </EmptyState>
  );
  return (
    <Screen
      header={{
        title: 'Passwords',
        back,
        actions: (
          <IconButton icon={Ellipsis} label="More options" onPress={() => setMenuVisible(true)} />
        ),
      }}
      footer={
        <Button
          label="New password"
          icon={Plus}
          onPress={() => navigation.navigate('PasswordEditor')}
        />
      }
    >
      <SectionListBody
        {...refreshProps}
        sections={sections}
        getKey={getEntryKey}
        renderItem={renderPasswordRow}
        header={
          <>
            {hasEntries && (
              <SearchField label="Search passwords" value={query} onChangeText={setQuery} />
            )}
            <ReplacedKeyBanner type="passwordEntry" />
            {hasEntries && query === '' && <PasswordCheckRow check={check} />}
          </>
        }
        empty={entries ? emptyState : <SkeletonRows />}
      />
      <ActionSheet
        title="Passwords"
        isVisible={isMenuVisible}
        onClose={() => setMenuVisible(false)}
        actions={[
          { ...importAction, icon: Import },
          { label: 'Lock Daykeep', icon: Lock, onPress: lock },
        ]}
      />
    </Screen>
  );
}
