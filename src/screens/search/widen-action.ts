import { formatMiles } from '@kerbside/core';

import type { ButtonProps } from '@/ui/Button';

import type { Search } from './use-search';

/** Returns undefined at the widest radius. */
export function getWidenAction(
  { widerRadiusKm, setRadiusKm }: Search,
  isOffline: boolean,
): ButtonProps | undefined {
  if (!widerRadiusKm) return undefined;
  return {
    label: `Widen search to ${formatMiles(widerRadiusKm)}`,
    disabled: isOffline,
    onPress: () => setRadiusKm(widerRadiusKm),
  };
}
