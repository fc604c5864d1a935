import { useAppSelector, useFormatter, useRecord, useRecordRepository } from '@daykeep/state/app';
import { selectAccountBalances } from '@daykeep/state/finance';
import {
  Icon,
  IconTile,
  ListRow,
  OptionSheet,
  type IconComponent,
  type ListRowProps,
} from '@daykeep/ui';
import Landmark from 'lucide-react-native/icons/landmark';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ComponentType, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { CreationSheet } from '../parts/CreationSheet';
import { AccountFields, useAccountForm } from './AccountFields';

export const DELETED_ACCOUNT_LABEL = 'Deleted account';
const NEW_ACCOUNT_VALUE = 'new';

interface AccountPickerRowProps {
  title?: string;
  icon?: IconComponent;
  accountId: string | null;
  onChange: (accountId: string) => void;
  /** Draws the row in place of `ListRow`. */
  Row?: ComponentType<ListRowProps>;
}

/** An editor's row that chooses an open account or creates one. */
export function AccountPickerRow({
  title = 'Account',
  icon = Landmark,
  accountId,
  onChange,
  Row = ListRow,
}: AccountPickerRowProps): ReactNode {
  const records = useRecordRepository();
  const { formatMoney } = useFormatter();
  const form = useAccountForm();
  const [visibleSheet, setVisibleSheet] = useState<'options' | 'creation' | null>(null);
  const selectedAccount = useRecord('account', accountId);
  const options = useAppSelector(selectAccountBalances)
    .filter(({ account }) => !account.archived || account.id === accountId)
    .map(({ account, balanceCents }) => ({
      value: account.id,
      label: account.name,
      description: formatMoney(balanceCents),
      leading: <IconTile icon={Landmark} color="blue" />,
    }));
  const hasAccounts = options.length > 0;
  const placeholder = hasAccounts ? 'Choose' : 'Add an account';

  function openSheet(): void {
    Keyboard.dismiss();
    setVisibleSheet(hasAccounts ? 'options' : 'creation');
  }

  return (
    <>
      <Row
        title={title}
        leading={<Icon icon={icon} color="textMuted" />}
        value={accountId ? (selectedAccount?.name ?? DELETED_ACCOUNT_LABEL) : placeholder}
        hasChevron
        onPress={openSheet}
      />
      <OptionSheet
        title={title}
        isVisible={visibleSheet === 'options'}
        onClose={() => setVisibleSheet(null)}
        options={[
          ...options,
          {
            value: NEW_ACCOUNT_VALUE,
            label: 'New account',
            leading: <IconTile icon={Plus} color="accent" />,
          },
        ]}
        value={accountId ?? undefined}
        onSelect={(value) =>
          value === NEW_ACCOUNT_VALUE ? setVisibleSheet('creation') : onChange(value)
        }
      />
      <CreationSheet
        noun="account"
        form={form}
        isVisible={visibleSheet === 'creation'}
        onClose={() => setVisibleSheet(null)}
        createRecord={(fields) => records.create('account', fields)}
        onCreated={onChange}
        renderFields={(submit) => <AccountFields form={form} onSubmit={submit} />}
      />
    </>
  );
}
