import {
  getPresetRange,
  type ExportFormat,
  type ExportRange,
  type ExportScope,
  type RangePreset,
} from '@daykeep/domain/exports';
import { useRuntime, useToday } from '@daykeep/state/app';
import { writeExportFile } from '@daykeep/state/reports';
import { useSnackbar } from '@daykeep/ui';
import { useState } from 'react';

interface ExportChoices {
  scope: ExportScope;
  format: ExportFormat;
  preset: RangePreset | 'custom';
  customRange: ExportRange;
}

export interface ExportForm {
  choices: ExportChoices;
  rangeError: string | null;
  isExporting: boolean;
  updateChoices(changes: Partial<ExportChoices>): void;
  shareExport(): Promise<void>;
}

export function useExportForm(): ExportForm {
  const runtime = useRuntime();
  const today = useToday();
  const showSnackbar = useSnackbar();
  const [isExporting, setExporting] = useState(false);
  const [choices, setChoices] = useState<ExportChoices>({
    scope: 'finance',
    format: 'csv',
    preset: 'thisMonth',
    customRange: getPresetRange('thisMonth', today),
  });
  const { scope, format, preset, customRange } = choices;
  const range = preset === 'custom' ? customRange : getPresetRange(preset, today);
  const rangeError =
    range.endDate < range.startDate ? 'The last day can’t be before the first.' : null;

  async function shareExport(): Promise<void> {
    if (rangeError || isExporting) return;
    setExporting(true);
    try {
      const { rowCount, ...file } = await writeExportFile(runtime, { scope, range, format });
      const outcome = await runtime.services.shareSheet.shareFile(file);
      if (outcome === 'shared' && rowCount === 0) {
        showSnackbar({ message: 'Nothing in these dates, so the file has only headings.' });
      }
    } catch {
      showSnackbar({ message: 'Couldn’t make the file. Free up some space and try again.' });
    }
    setExporting(false);
  }

  const updateChoices = (changes: Partial<ExportChoices>): void =>
    setChoices({ ...choices, ...changes });
  return { choices, rangeError, isExporting, updateChoices, shareExport };
}
