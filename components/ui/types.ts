export type OptionValue = string | number;

interface Option<Value extends OptionValue> {
  value: Value;
  label: string;
}

export interface SingleChoiceProps<Value extends OptionValue> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

export interface Action {
  label: string;
  onPress(): void;
}
