export const LESSON_DURATIONS = [60, 90, 120] as const;
export type LessonDuration = (typeof LESSON_DURATIONS)[number];
export const MAX_LESSON_MIN = Math.max(...LESSON_DURATIONS);

export const PACKAGE_HOURS = [5, 10, 20] as const;
export type PackageHours = (typeof PACKAGE_HOURS)[number];

/** The total in pence for each package size. */
export type PackagePrices = Record<PackageHours, number>;

export function sumLessonHours(lessons: readonly { durationMin: number }[]): number {
  return lessons.reduce((hours, { durationMin }) => hours + durationMin / 60, 0);
}

export function getLessonPrice(pricePerHourPence: number, durationMin: number): number {
  return Math.round((pricePerHourPence * durationMin) / 60);
}

/** Returns one lesson's share of the package's price. */
export function getPackageShare(
  lessonPackage: { hours: number; pricePence: number },
  durationMin: number,
): number {
  return Math.round((lessonPackage.pricePence * durationMin) / (lessonPackage.hours * 60));
}

/** Returns how much less the package costs than single lessons, or 0. */
export function getPackageSaving(
  pricePerHourPence: number,
  hours: PackageHours,
  packagePricePence: number,
): number {
  return Math.max(0, pricePerHourPence * hours - packagePricePence);
}

/** Returns the prices that setup prefills: 2.5%, 5% and 7.5% off, in whole pounds. */
export function suggestPackagePrices(pricePerHourPence: number): PackagePrices {
  const applyDiscount = (hours: PackageHours, percent: number): number =>
    Math.round((pricePerHourPence * hours * (100 - percent)) / 10_000) * 100;
  return { 5: applyDiscount(5, 2.5), 10: applyDiscount(10, 5), 20: applyDiscount(20, 7.5) };
}
