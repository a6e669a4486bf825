import type { ReactNode } from 'react';

import { useAppearance, type Appearance } from '@/theme/ThemeProvider';
import type { ChoiceOption } from '@/ui/choice';
import { RadioList } from '@/ui/RadioList';
import { Sheet } from '@/ui/Sheet';
import { useToast } from '@/ui/ToastProvider';

export const APPEARANCE_OPTIONS: ChoiceOption<Appearance>[] = [
  {
    value: 'system',
    label: 'Automatic',
    description: 'Follows your phone',
    icon: 'phone-portrait-outline',
  },
  { value: 'light', label: 'Light', icon: 'sunny-outline' },
  { value: 'dark', label: 'Dark', icon: 'moon-outline' },
];

export function AppearanceSheet({ onClose }: { onClose: () => void }): ReactNode {
  const toast = useToast();
  const { appearance, saveAppearance } = useAppearance();

  function handleChange(nextAppearance: Appearance): void {
    saveAppearance(nextAppearance).catch(() =>
      toast.showFailure('That couldn’t be saved, so it lasts only until you close the app.'),
    );
  }

  return (
    <Sheet title="Appearance" cancelLabel="Done" onClose={onClose}>
      <RadioList
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onChange={handleChange}
      />
    </Sheet>
  );
}
