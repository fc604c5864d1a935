import { getSiteHost } from '@daykeep/domain/passwords';
import type { DecryptedEntry } from '@daykeep/state/passwords';
import { Badge, IconButton, Inline, ListRow, Text } from '@daykeep/ui';
import Copy from 'lucide-react-native/icons/copy';
import { memo, type ReactNode } from 'react';
import { useAppNavigation } from '../navigation/hooks';
import { EntryIcon } from './EntryIcon';
import { useCopySecret } from './useCopySecret';

export const getEntryKey = (entry: DecryptedEntry): string => entry.record.id;

export const renderPasswordRow = (entry: DecryptedEntry): ReactNode => (
  <PasswordRow entry={entry} />
);

const PasswordRow = memo(function PasswordRow({ entry }: { entry: DecryptedEntry }): ReactNode {
  const navigation = useAppNavigation();
  const copySecret = useCopySecret();
  const { record, content } = entry;
  const detail = content.username || getSiteHost(content.site);
  return (
    <ListRow
      title={content.title}
      subtitle={
        <Inline gap="xs" isWrapping>
          {record.conflictOfId && <Badge label="Conflict copy" tone="warning" />}
          {detail && (
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {detail}
            </Text>
          )}
        </Inline>
      }
      leading={<EntryIcon title={content.title} />}
      trailingControl={
        content.password !== '' && (
          <IconButton
            icon={Copy}
            color="textMuted"
            label={`Copy password for ${content.title}`}
            onPress={() => copySecret(content.password)}
          />
        )
      }
      onPress={() => navigation.navigate('PasswordDetail', { entryId: record.id })}
    />
  );
});
