import type { Booking } from '@kerbside/core';
import type { ReactNode } from 'react';

import { IconLine } from '@/ui/IconLine';

export function LicenceWarning({ learner }: Pick<Booking, 'learner'>): ReactNode {
  if (learner.hasProvisionalLicence !== false) return null;
  return (
    <IconLine icon="warning-outline" variant="label" tone="warning">
      No provisional licence yet
    </IconLine>
  );
}
