import {
  formatHours,
  formatPackageName,
  getFirstName,
  getHoursLeft,
  type LessonPackage,
  type PackageHours,
  type PublicInstructor,
} from '@kerbside/core';
import type { ReactNode } from 'react';

import { PackageTiles } from '@/screens/instructor/PackageTiles';
import { ChoiceRow } from '@/ui/ChoiceRow';
import { Notice } from '@/ui/Notice';
import { Segments } from '@/ui/Segments';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { useWindowClass } from '@/ui/use-window-class';

import { findPackageToUse, SINGLE_LESSON, type Payment } from './payment';
import type { BookingDraft } from './use-booking-draft';

const DEFAULT_PACKAGE_HOURS: PackageHours = 5;

type PaymentTab = 'single' | 'ownPackage' | 'newPackage';

interface PaymentPickerProps {
  instructor: PublicInstructor;
  /** The learner's packages with this instructor, newest first. */
  packages: readonly LessonPackage[];
  draft: BookingDraft;
  onChange: (payment: Payment) => void;
}

function getPaymentTab({ packageId, packageHours }: Payment): PaymentTab {
  if (packageId) return 'ownPackage';
  return packageHours ? 'newPackage' : 'single';
}

/** Explains why a package that the learner may expect to use is not on offer. */
function explainUnusablePackage(packages: readonly LessonPackage[]): string | null {
  const requested = packages.find(({ status }) => status === 'requested');
  if (requested) {
    const firstName = getFirstName(requested.instructorName);
    return `You can book from your ${formatPackageName(requested)} once ${firstName} accepts it.`;
  }
  const fullyBooked = packages.find(
    ({ status, hoursBooked }) => status === 'used' && hoursBooked > 0,
  );
  return fullyBooked ? `Your ${formatPackageName(fullyBooked)} has no hours left to book.` : null;
}

export function PaymentPicker({
  instructor,
  packages,
  draft,
  onChange,
}: PaymentPickerProps): ReactNode {
  const { isCompact } = useWindowClass();
  const { payment, durationMin } = draft;
  const tab = getPaymentTab(payment);
  const ownPackages = packages.filter(
    ({ id, status }) => status === 'active' || id === payment.packageId,
  );
  const hasOwnPackage = ownPackages.length > 0;
  const explanation = hasOwnPackage ? null : explainUnusablePackage(packages);

  const paymentsByTab: Record<PaymentTab, Payment> = {
    single: SINGLE_LESSON,
    ownPackage: { packageId: payment.packageId ?? findPackageToUse(packages, durationMin)?.id },
    newPackage: { packageHours: payment.packageHours ?? DEFAULT_PACKAGE_HOURS },
  };

  return (
    <Stack gap="sm">
      <Segments<PaymentTab>
        label="Single lesson or package"
        options={
          hasOwnPackage
            ? [
                { value: 'ownPackage', label: 'My package' },
                { value: 'single', label: isCompact ? 'Single' : 'Single lesson' },
                { value: 'newPackage', label: isCompact ? 'Buy more' : 'New package' },
              ]
            : [
                { value: 'single', label: 'Single lesson' },
                { value: 'newPackage', label: 'Package' },
              ]
        }
        value={tab}
        onChange={(nextTab) => onChange(paymentsByTab[nextTab])}
      />
      {explanation ? <Notice message={explanation} /> : null}
      {tab === 'ownPackage' && (
        <Stack role="radiogroup" aria-label="Your packages" gap="sm">
          {ownPackages.map((item) => (
            <ChoiceRow
              key={item.id}
              role="radio"
              icon="albums-outline"
              label={`${formatHours(getHoursLeft(item))} left`}
              description={formatPackageName(item)}
              checked={item.id === payment.packageId}
              onPress={() => onChange({ packageId: item.id })}
            />
          ))}
        </Stack>
      )}
      {tab === 'newPackage' && (
        <>
          <PackageTiles
            pricePerHourPence={instructor.pricePerHourPence}
            packagePrices={instructor.packagePrices}
            value={payment.packageHours}
            onSelect={(packageHours) => onChange({ packageHours })}
          />
          <Text variant="meta" tone="muted">
            Choose your first lesson now, and book the rest once {getFirstName(instructor.name)}{' '}
            accepts.
          </Text>
        </>
      )}
    </Stack>
  );
}
