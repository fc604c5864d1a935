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
  /**
   * Runs `onPress` without waiting for the sheet to hide. Only for opening a screen that neither
   * presents a modal nor focuses a field as it opens: both need the sheet's native modal gone.
   */
  isImmediate?: boolean;
}

interface ActionSheetProps {
  title: string;
  isVisible: boolean;
  onClose: () => void;
  actions: readonly MenuAction[];
}

/** A menu. By default the chosen action runs after the sheet has hidden, so keep it mounted until then. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactNode {
  const { closeAndRun, handleHidden } = useAfterHidden(sheetProps.onClose);

  function renderAction(action: MenuAction): ReactNode {
    const { label, icon, description, isDestructive, isDisabled, isImmediate, onPress } = action;
    return (
      <ListRow
        key={label}
        title={label}
        titleColor={isDestructive ? 'danger' : 'text'}
        subtitle={description}
        leading={icon && <Icon icon={icon} color={isDestructive ? 'danger' : 'textMuted'} />}
        isDisabled={isDisabled}
        onPress={() => closeAndRun(onPress, isImmediate)}
      />
    );
  }

  return (
    <Sheet {...sheetProps} onHidden={handleHidden}>
      <RowGroup>{actions.map(renderAction)}</RowGroup>
    </Sheet>
  );
}
