import type { ReactNode } from 'react';
import type { IconName } from '../Icon';
import { ListCard, ListRow } from '../ListRow';
import { Sheet } from './Sheet';

interface MenuItem {
  icon: IconName;
  title: string;
  isDestructive?: boolean;
  onPress(): void;
}

interface MenuSheetProps {
  title: string;
  /** False entries are skipped, so an item can be conditional. */
  items: (MenuItem | false)[];
  onClose(): void;
}

/** A sheet of actions. `onClose` runs before the chosen action, which may open another sheet. */
export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <ListCard>
        {items
          .filter((item) => item !== false)
          .map((item) => (
            <ListRow
              key={item.title}
              {...item}
              accessory={null}
              onPress={() => {
                onClose();
                item.onPress();
              }}
            />
          ))}
      </ListCard>
    </Sheet>
  );
}
