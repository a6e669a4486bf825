import {
  formatDateTime,
  getDistanceKm,
  getFirstName,
  getFreeCancellationEnd,
  type PublicInstructor,
} from '@kerbside/core';
import type { ReactNode } from 'react';

import { OUTSIDE_AREA_LABEL } from '@/screens/instructor/instructor-options';
import { IconLine } from '@/ui/IconLine';
import { Notice } from '@/ui/Notice';

import type { BookingDraft } from './use-booking-draft';

interface BookingTermsProps {
  instructor: PublicInstructor;
  draft: BookingDraft;
}

/** The cancellation deadline, and a warning if the pickup is outside the instructor's radius. */
export function BookingTerms({ instructor, draft }: BookingTermsProps): ReactNode {
  const { place, startAt } = draft;
  const firstName = getFirstName(instructor.name);
  const isOutsideArea = place && getDistanceKm(instructor, place) > instructor.radiusKm;

  return (
    <>
      {isOutsideArea && (
        <Notice
          tone="warning"
          icon="location-outline"
          title={OUTSIDE_AREA_LABEL}
          message={`You can still ask, but ${firstName} may not travel this far.`}
        />
      )}
      <IconLine icon="information-circle-outline" variant="meta" tone="muted">
        Free to cancel until{' '}
        {startAt ? formatDateTime(getFreeCancellationEnd(startAt)) : '24 hours before the lesson'}
      </IconLine>
    </>
  );
}
