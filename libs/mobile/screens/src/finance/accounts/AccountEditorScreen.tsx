import type { Account } from '@daykeep/domain/finance';
import { useRecordRepository } from '@daykeep/state/app';
import { FormBody } from '@daykeep/ui';
import { useState, type ReactNode } from 'react';
import { EditorScreen } from '../../common/EditorScreen';
import { MissingRecordScreen } from '../../common/MissingRecordScreen';
import { useAttemptWrite } from '../../common/useAttemptWrite';
import { useWriteAndClose } from '../../common/useWriteAndClose';
import type { ScreenProps } from '../../navigation/RouteTable';
import { AccountFields, useAccountForm } from './AccountFields';

export function AccountEditorScreen({ route }: ScreenProps<'AccountEditor'>): ReactNode {
  const records = useRecordRepository();
  const accountId = route.params?.accountId;
  const [account] = useState(() => (accountId ? records.get('account', accountId) : undefined));
  return accountId && !account ? <MissingRecordScreen /> : <AccountEditor account={account} />;
}

function AccountEditor({ account }: { account: Account | undefined }): ReactNode {
  const records = useRecordRepository();
  const attemptWrite = useAttemptWrite();
  const form = useAccountForm(account);
  const writeAndClose = useWriteAndClose(form.formState.isDirty);

  const saveAccount = form.handleSubmit((fields) =>
    writeAndClose(() =>
      attemptWrite(() =>
        account ? records.saveEdits('account', account, fields) : records.create('account', fields),
      ),
    ),
  );

  return (
    <EditorScreen
      title={account ? 'Edit account' : 'New account'}
      saveAction={{ label: 'Save account', onPress: saveAccount }}
    >
      <FormBody>
        <AccountFields form={form} onSubmit={() => void saveAccount()} />
      </FormBody>
    </EditorScreen>
  );
}
