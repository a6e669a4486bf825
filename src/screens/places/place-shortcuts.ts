import type { IconName } from '@/ui/Icon';

export const PLACE_SHORTCUTS = [
  { label: 'Home', icon: 'home-outline' },
  { label: 'Work', icon: 'briefcase-outline' },
  { label: 'Uni', icon: 'school-outline' },
] as const;

export function getPlaceIcon(label: string): IconName {
  const shortcut = PLACE_SHORTCUTS.find(
    (candidate) => candidate.label.toLowerCase() === label.toLowerCase(),
  );
  return shortcut?.icon ?? 'location-outline';
}
