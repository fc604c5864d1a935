import type { ReactNode } from 'react';
import { ListRow } from '../lists/ListRow';
import { RowGroup } from '../lists/RowGroup';
import type { Action } from '../primitives/Action';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Sheet } from './Sheet';
import { useAfterHidden } from './useAfterHidden';

export interface MenuAction extends Action {
  icon?: IconComponent;
  description?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

interface ActionSheetProps {
  title: string;
  isVisible: boolean;
  onClose: () => void;
  actions: readonly MenuAction[];
}

/** A menu. The chosen action runs after the sheet has hidden, so keep it mounted until then. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactNode {
  const { closeAndRun, handleHidden } = useAfterHidden(sheetProps.onClose);
  return (
    <Sheet {...sheetProps} onHidden={handleHidden}>
      <RowGroup>
        {actions.map(({ label, icon, description, isDestructive, isDisabled, onPress }) => (
          <ListRow
            key={label}
            title={label}
            titleColor={isDestructive ? 'danger' : 'text'}
            subtitle={description}
            leading={icon && <Icon icon={icon} color={isDestructive ? 'danger' : 'textMuted'} />}
            isDisabled={isDisabled}
            onPress={() => closeAndRun(onPress)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
