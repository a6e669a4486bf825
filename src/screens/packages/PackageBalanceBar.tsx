import type { LessonPackage } from '@kerbside/core';
import type { ReactNode } from 'react';

import { ProgressBar } from '@/ui/ProgressBar';

import { getHoursTaken } from './package-text';

export function PackageBalanceBar({ lessonPackage }: { lessonPackage: LessonPackage }): ReactNode {
  return (
    <ProgressBar
      label="Hours taken or booked"
      max={lessonPackage.hours}
      segments={[
        { value: getHoursTaken(lessonPackage), color: 'text' },
        { value: lessonPackage.hoursBooked, color: 'accent' },
      ]}
    />
  );
}
