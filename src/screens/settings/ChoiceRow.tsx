import { type ReactNode, useState } from 'react';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import type { SelectionProps } from '../../components/Option';
import { ChoiceSheet } from '../../components/sheets/ChoiceSheet';

/** A row that shows the current option and opens a sheet with all of them. */
export function ChoiceRow<Value extends string>({
  icon,
  ...selection
}: SelectionProps<Value> & { icon: IconName }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const currentOption = selection.options.find((option) => option.value === selection.value);
  return (
    <>
      <ListRow
        icon={icon}
        title={selection.label}
        value={currentOption?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ChoiceSheet {...selection} onClose={() => setIsOpen(false)} />}
    </>
  );
}
