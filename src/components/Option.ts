export interface Option<Value> {
  value: Value;
  label: string;
  /** A second line in a `RadioGroup`; the screen reader's text in a `SegmentedControl`. */
  description?: string;
}

export interface SelectionProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}
