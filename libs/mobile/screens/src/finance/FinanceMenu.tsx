import { ActionSheet } from '@daykeep/ui';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import FileDown from 'lucide-react-native/icons/file-down';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Receipt from 'lucide-react-native/icons/receipt';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactNode } from 'react';
import { useImportAction } from '../common/ImportLink';
import { useAppNavigation } from '../navigation/hooks';

interface FinanceMenuProps {
  month: string;
  isVisible: boolean;
  onClose: () => void;
}

export function FinanceMenu({ month, ...sheetProps }: FinanceMenuProps): ReactNode {
  const navigation = useAppNavigation();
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
  ];
  return <ActionSheet title="Finance" actions={actions} {...sheetProps} />;
}
