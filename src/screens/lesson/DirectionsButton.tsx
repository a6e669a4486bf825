import type { Booking } from '@kerbside/core';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { IconButton } from '@/ui/IconButton';

import { formatPickupAddress } from './lesson-text';
import { useOpenUrl } from './use-open-url';

/** Each platform opens its own link in the installed maps app. */
const DIRECTIONS_URL_PREFIX = Platform.select({
  ios: 'https://maps.apple.com/?dirflg=d&daddr=',
  default: 'https://www.google.com/maps/dir/?api=1&travelmode=driving&destination=',
});

/** Renders nothing while the pickup address is not shared. */
export function DirectionsButton({ pickup }: Pick<Booking, 'pickup'>): ReactNode {
  const openUrl = useOpenUrl();
  const address = formatPickupAddress(pickup);
  if (!address) return null;
  return (
    <IconButton
      icon="navigate-outline"
      label={`Directions to ${address}`}
      onPress={() =>
        openUrl(DIRECTIONS_URL_PREFIX + encodeURIComponent(address), 'Couldn’t open a maps app.')
      }
    />
  );
}
