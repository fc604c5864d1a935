import { Button } from '@daykeep/ui';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/hooks';

export function AddTransactionButton({ accountId }: { accountId?: string }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Button
      label="Add transaction"
      icon={Plus}
      onPress={() => navigation.navigate('TransactionEditor', { accountId })}
    />
  );
}
