import { formatDate, type LondonDate } from '@kerbside/core';
import type { ReactNode } from 'react';

import { Notice } from '@/ui/Notice';

interface NoSlotsNoticeProps {
  /** A date with free times on another page, if there is one. */
  freeDate: LondonDate | undefined;
  onShowDate: (date: LondonDate) => void;
}

export function NoSlotsNotice({ freeDate, onShowDate }: NoSlotsNoticeProps): ReactNode {
  if (!freeDate) {
    return (
      <Notice
        tone="neutral"
        icon="calendar-outline"
        title="No free times"
        message="Times open up when plans change, so check again soon."
      />
    );
  }
  return (
    <Notice
      tone="neutral"
      icon="calendar-outline"
      title="No free times this week"
      action={{ label: `Go to ${formatDate(freeDate)}`, onPress: () => onShowDate(freeDate) }}
    />
  );
}
