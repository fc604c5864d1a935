import type { Ambiguity, StatementMapping } from '@daykeep/domain/import';
import { Icon, ListRow, RowGroup } from '@daykeep/ui';
import Columns3 from 'lucide-react-native/icons/columns-3';
import type { ReactNode } from 'react';
import { AccountPickerRow } from '../../finance/accounts/AccountPickerRow';
import { AmbiguityQuestion } from './AmbiguityQuestion';

interface StatementOptionsProps {
  accountId: string | null;
  mapping: StatementMapping;
  ambiguities: Ambiguity[];
  onChangeAccount: (accountId: string) => void;
  onChangeMapping: (mapping: StatementMapping) => void;
  /** Absent when the file's format fixes the columns. */
  onEditColumns?: () => void;
}

export function StatementOptions({
  accountId,
  mapping,
  ambiguities,
  onChangeAccount,
  onChangeMapping,
  onEditColumns,
}: StatementOptionsProps): ReactNode {
  return (
    <>
      <RowGroup>
        <AccountPickerRow
          title={mapping.columns.account === undefined ? 'Account' : 'Default account'}
          accountId={accountId}
          onChange={onChangeAccount}
        />
        {onEditColumns ? (
          <ListRow
            title="Columns"
            value="Review"
            leading={<Icon icon={Columns3} color="textMuted" />}
            hasChevron
            onPress={onEditColumns}
          />
        ) : null}
      </RowGroup>
      {ambiguities.map((ambiguity) => (
        <AmbiguityQuestion
          key={ambiguity.choice}
          ambiguity={ambiguity}
          mapping={mapping}
          onChange={onChangeMapping}
        />
      ))}
    </>
  );
}
