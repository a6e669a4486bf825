import type { ReactNode } from 'react';

import type { ChoiceProps, ChoiceValue } from './choice';
import { ChoiceRow } from './ChoiceRow';
import { Stack } from './Stack';

export function RadioList<Value extends ChoiceValue>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <Stack role="radiogroup" aria-label={label} gap="sm">
      {options.map(({ value: optionValue, ...option }) => (
        <ChoiceRow
          key={String(optionValue)}
          {...option}
          role="radio"
          checked={optionValue === value}
          onPress={() => onChange(optionValue)}
        />
      ))}
    </Stack>
  );
}
