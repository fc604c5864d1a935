import type { VaultDocument } from '@daykeep/domain/vault';
import { IconTile } from '@daykeep/ui';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import type { ReactNode } from 'react';

interface DocumentIconProps extends Pick<VaultDocument, 'mime'> {
  size?: number;
}

export function DocumentIcon({ mime, size }: DocumentIconProps): ReactNode {
  if (mime === 'text/plain') return <IconTile icon={TextAlignStart} color="teal" size={size} />;
  if (mime?.startsWith('image/')) return <IconTile icon={ImageIcon} color="blue" size={size} />;
  return <IconTile icon={FileText} color="orange" size={size} />;
}
