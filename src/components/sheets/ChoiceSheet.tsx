import type { ReactNode } from 'react';
import type { SelectionProps } from '../Option';
import { RadioGroup } from '../RadioGroup';
import { Sheet } from './Sheet';

/** A sheet of radio cards that closes when one is chosen. */
export function ChoiceSheet<Value extends string>({
  onChange,
  onClose,
  ...props
}: SelectionProps<Value> & { onClose(): void }): ReactNode {
  function selectValue(value: Value): void {
    onChange(value);
    onClose();
  }

  return (
    <Sheet title={props.label} onClose={onClose}>
      <RadioGroup {...props} onChange={selectValue} />
    </Sheet>
  );
}
