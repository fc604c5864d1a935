import { toLocalDate } from '@daykeep/domain/dates';
import { createDateFormatter } from '@daykeep/domain/formatting';
import { formatFileSize } from '@daykeep/domain/vault';
import { usePlatformServices } from '@daykeep/core/platform';
import { IconTile, ListRow, RowGroup } from '@daykeep/ui';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';

interface BackupFileRowProps {
  /** Epoch milliseconds. */
  createdAt: number;
  sizeBytes: number;
}

/** Also shown before setup, when there is no runtime to supply a formatter. */
export function BackupFileRow({ createdAt, sizeBytes }: BackupFileRowProps): ReactNode {
  const { languageTag, uses24HourClock } = usePlatformServices().locale.getSettings();
  const { formatDate } = createDateFormatter(languageTag, uses24HourClock);
  return (
    <RowGroup>
      <ListRow
        title={`Backup of ${formatDate(toLocalDate(createdAt), 'dayMonthYear')}`}
        subtitle={`${formatFileSize(sizeBytes)} · Encrypted`}
        leading={<IconTile icon={Archive} color="teal" />}
      />
    </RowGroup>
  );
}
