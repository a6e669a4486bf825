import type { ReactNode } from 'react';

import { ChoiceRow } from './ChoiceRow';

export interface CheckboxRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function CheckboxRow({ value, onChange, ...props }: CheckboxRowProps): ReactNode {
  return <ChoiceRow {...props} role="checkbox" checked={value} onPress={() => onChange(!value)} />;
}
