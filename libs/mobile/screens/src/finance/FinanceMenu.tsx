import { ActionSheet, IconButton } from '@daykeep/ui';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileDown from 'lucide-react-native/icons/file-down';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Receipt from 'lucide-react-native/icons/receipt';
import Tags from 'lucide-react-native/icons/tags';
import { useState, type ReactNode } from 'react';
import { useImportAction } from '../common/ImportLink';
import { useAppNavigation } from '../navigation/hooks';

/** The header's button and its menu. It holds the state, so the screen below does not render. */
export function FinanceMenu({ month }: { month: string }): ReactNode {
  const navigation = useAppNavigation();
  const [isVisible, setVisible] = useState(false);
  const actions = [
    { label: 'Bills', icon: Receipt, onPress: () => navigation.navigate('Bills') },
    { label: 'Insights', icon: ChartPie, onPress: () => navigation.navigate('Insights') },
    {
      label: 'Edit budgets',
      icon: PiggyBank,
      onPress: () => navigation.navigate('Budgets', { month }),
    },
    { label: 'Categories', icon: Tags, onPress: () => navigation.navigate('Categories') },
    { ...useImportAction('statement'), icon: FileDown },
  ].map((action) => ({ ...action, isImmediate: true }));
  return (
    <>
      <IconButton icon={Ellipsis} label="Finance menu" onPress={() => setVisible(true)} />
      <ActionSheet
        title="Finance"
        actions={actions}
        isVisible={isVisible}
        onClose={() => setVisible(false)}
      />
    </>
  );
}
