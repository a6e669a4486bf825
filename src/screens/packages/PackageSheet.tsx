import {
  formatHourCount,
  formatPackageName,
  formatPrice,
  formatUnusedHours,
  getHoursLeft,
  isPackageOpen,
  type LessonPackage,
  type Role,
} from '@kerbside/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useIsOffline } from '@/api/reachability';
import { getBookingHref } from '@/screens/booking/booking-href';
import { Button } from '@/ui/Button';
import { FigureRow } from '@/ui/FigureRow';
import { IconLine } from '@/ui/IconLine';
import { Sheet } from '@/ui/Sheet';

import { ClosePackageSheet } from './ClosePackageSheet';
import { getCounterpartName, getHoursTaken } from './package-text';
import { PackageBalanceBar } from './PackageBalanceBar';

interface PackageSheetProps {
  lessonPackage: LessonPackage;
  viewer: Role;
  onPackageClosed?: () => void;
  onClose: () => void;
}

export function PackageSheet({
  lessonPackage,
  viewer,
  onPackageClosed,
  onClose,
}: PackageSheetProps): ReactNode {
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const isActive = lessonPackage.status === 'active';
  const isOpen = isPackageOpen(lessonPackage);
  const hasLiveLessons = lessonPackage.hoursBooked > 0;

  function openBookingForm(): void {
    onClose();
    router.push(getBookingHref(lessonPackage.instructorId));
  }

  if (isConfirming) {
    return (
      <ClosePackageSheet
        lessonPackage={lessonPackage}
        viewer={viewer}
        onPackageClosed={onPackageClosed}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title={formatPackageName(lessonPackage)}
      subtitle={`with ${getCounterpartName(lessonPackage, viewer)}`}
      onClose={onClose}
      footer={
        isActive &&
        !hasLiveLessons && (
          <Button
            variant="secondary"
            label="Close package"
            disabled={isOffline}
            onPress={() => setIsConfirming(true)}
          />
        )
      }
      action={
        isActive && viewer === 'learner'
          ? { label: 'Book a lesson', disabled: isOffline, onPress: openBookingForm }
          : undefined
      }
    >
      <FigureRow
        figures={[
          { label: 'Hours taken', value: formatHourCount(getHoursTaken(lessonPackage)) },
          { label: 'Booked', value: formatHourCount(lessonPackage.hoursBooked) },
          {
            label: isOpen ? 'Left' : 'Unused',
            value: formatHourCount(getHoursLeft(lessonPackage)),
          },
        ]}
      />
      <PackageBalanceBar lessonPackage={lessonPackage} />
      <IconLine icon="wallet-outline">
        {formatPrice(lessonPackage.pricePence)}, paid directly to{' '}
        {viewer === 'learner' ? 'your instructor' : 'you'}
      </IconLine>
      {!isOpen && (
        <IconLine icon="lock-closed-outline">
          Closed with {formatUnusedHours(lessonPackage)}
        </IconLine>
      )}
      {isActive && hasLiveLessons && (
        <IconLine icon="information-circle-outline" tone="muted">
          You can close this package once its booked lessons are finished or cancelled.
        </IconLine>
      )}
    </Sheet>
  );
}
