import { Button, Screen, SegmentedControl } from '@daykeep/ui';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useBackAction } from '../navigation/hooks';
import { ExportsReport } from './ExportsReport';
import { GoalsReport } from './GoalsReport';
import { TodayReport } from './TodayReport';
import { useExportForm } from './useExportForm';

const REPORTS = [
  { value: 'today', label: 'Today' },
  { value: 'goals', label: 'Goals' },
  { value: 'exports', label: 'Exports' },
] as const;

export function ReportsScreen(): ReactNode {
  const back = useBackAction();
  const exportForm = useExportForm();
  const [report, setReport] = useState<(typeof REPORTS)[number]['value']>('today');
  const tabs = (
    <SegmentedControl label="Report" options={REPORTS} value={report} onChange={setReport} />
  );
  const footer = report === 'exports' && (
    <Button
      label="Share file"
      icon={Share}
      isLoading={exportForm.isExporting}
      isDisabled={exportForm.rangeError !== null}
      onPress={exportForm.shareExport}
    />
  );
  return (
    <Screen header={{ title: 'Reports', back }} footer={footer}>
      {report === 'today' && <TodayReport tabs={tabs} />}
      {report === 'goals' && <GoalsReport tabs={tabs} />}
      {report === 'exports' && <ExportsReport tabs={tabs} form={exportForm} />}
    </Screen>
  );
}
