import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactNode } from 'react';
import { FeatureTile } from '../common/FeatureTile';
import { useAppNavigation } from '../navigation/hooks';

export function ReportsTile(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <FeatureTile
      icon={ChartColumn}
      color="blue"
      title="Reports"
      subtitle="Today, goals, exports"
      onPress={() => navigation.navigate('Reports')}
    />
  );
}
