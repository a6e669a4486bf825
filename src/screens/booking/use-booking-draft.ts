import {
  getRequestTotal,
  type Booking,
  type LessonDuration,
  type LessonGearbox,
  type LessonPackage,
  type Place,
  type PublicInstructor,
} from '@kerbside/core';
import { useState } from 'react';

import { useBookings } from '@/api/bookings';

import type { BookingPrefill } from './booking-href';
import { findPackageToUse, SINGLE_LESSON, type Payment } from './payment';

export interface DraftSources {
  instructor: PublicInstructor;
  /** The default place comes first. */
  places: readonly Place[];
  /** The learner's packages with this instructor, newest first. */
  packages: readonly LessonPackage[];
  prefill: BookingPrefill;
}

export interface BookingChoices {
  startAt: string | null;
  durationMin: LessonDuration;
  /** Null until the learner chooses or a package is preselected. */
  payment: Payment | null;
  /** Undefined until the learner chooses; the prefilled or the default place then applies. */
  place: Place | undefined;
  gearbox: LessonGearbox | undefined;
  note: string;
}

export interface BookingDraft extends BookingChoices {
  payment: Payment;
  /** The package that `payment` deducts from. */
  lessonPackage: LessonPackage | undefined;
  totalPence: number;
  /** The total at the prices that the screen opened with. */
  initialTotalPence: number;
}

/** Returns the gearbox that all of `bookings` agree on, if there is one. */
function findUsualGearbox(bookings: readonly Booking[]): LessonGearbox | undefined {
  const gearboxes = [...new Set(bookings.flatMap(({ gearbox }) => gearbox ?? []))];
  return gearboxes.length === 1 ? gearboxes[0] : undefined;
}

export function useBookingDraft({
  instructor,
  places,
  packages,
  prefill,
}: DraftSources): [BookingDraft, (changes: Partial<BookingChoices>) => void] {
  const { data: bookings = [] } = useBookings();
  const [initialPrices] = useState(instructor);
  const [choices, setChoices] = useState<BookingChoices>({
    startAt: prefill.startAt ?? null,
    durationMin: prefill.durationMin ?? 60,
    payment: prefill.packageHours ? { packageHours: prefill.packageHours } : null,
    place: undefined,
    gearbox: prefill.gearbox,
    note: '',
  });

  function updateChoices(changes: Partial<BookingChoices>): void {
    setChoices((previous) => ({ ...previous, ...changes }));
  }

  // Stored, not derived: if the package later runs out, the lesson must not become a paid one.
  const packageToUse = findPackageToUse(packages, choices.durationMin);
  if (!choices.payment && packageToUse) updateChoices({ payment: { packageId: packageToUse.id } });

  const payment = choices.payment ?? SINGLE_LESSON;
  const pricedChoice = { ...payment, durationMin: choices.durationMin };
  const draft = {
    ...choices,
    payment,
    gearbox:
      instructor.gearbox === 'both'
        ? (choices.gearbox ?? findUsualGearbox(bookings))
        : instructor.gearbox,
    place: choices.place ?? places.find(({ id }) => id === prefill.placeId) ?? places[0],
    lessonPackage: packages.find(({ id }) => id === payment.packageId),
    totalPence: getRequestTotal(instructor, pricedChoice),
    initialTotalPence: getRequestTotal(initialPrices, pricedChoice),
  };
  return [draft, updateChoices];
}
