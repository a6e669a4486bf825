import type { InstructorType } from '@kerbside/core';
import type { ReactNode } from 'react';

import { Pill } from '@/ui/Pill';

interface TypePillProps {
  type: InstructorType;
  /** Follows the type, such as "badge verified". */
  detail?: string;
}

/** Green for an ADI and pink for a PDI, like their DVSA badges. */
export function TypePill({ type, detail }: TypePillProps): ReactNode {
  return (
    <Pill
      icon="shield-checkmark"
      tone={type === 'ADI' ? 'success' : 'trainee'}
      label={detail ? `${type} · ${detail}` : type}
    />
  );
}
