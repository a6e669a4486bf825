import type { IconName } from './Icon';

export type ChoiceValue = string | number | boolean;

export interface ChoiceOption<Value extends ChoiceValue> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  disabled?: boolean;
}

/** The props shared by the single-choice controls. */
export interface ChoiceProps<Value extends ChoiceValue> {
  /** The accessible name of the group. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
}
