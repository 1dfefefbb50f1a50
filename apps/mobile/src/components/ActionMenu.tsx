import { useDeferredAction } from '../hooks/useDeferredAction';
import { ListRow, type ListRowProps } from './ListRow';
import { ListSection } from './ListSection';
import { Sheet } from './Sheet';

export interface MenuAction extends Omit<ListRowProps, 'onPress'> {
  /** Called after the menu has left the screen, so it may navigate or share. */
  onPress: () => void;
}

interface ActionMenuProps {
  visible: boolean;
  title: string;
  /** One card per non-empty group. */
  actionGroups: MenuAction[][];
  onClose: () => void;
}

export function ActionMenu({ visible, title, actionGroups, onClose }: ActionMenuProps) {
  const { closeThenRun, onDismissed } = useDeferredAction(onClose);
  return (
    <Sheet
      visible={visible}
      title={title}
      closeLabel="Close"
      onClose={onClose}
      onDismissed={onDismissed}
    >
      {actionGroups
        .filter((actions) => actions.length > 0)
        .map((actions, groupIndex) => (
          <ListSection key={groupIndex}>
            {actions.map(({ onPress, ...rowProps }) => (
              <ListRow key={rowProps.title} {...rowProps} onPress={() => closeThenRun(onPress)} />
            ))}
          </ListSection>
        ))}
    </Sheet>
  );
}
