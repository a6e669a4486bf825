import {
  formatShortPrice,
  getLessonPrice,
  getPackageShare,
  type PackageHours,
} from '@kerbside/core';

/** '40' or '37.50', for a field that has its own £ prefix. */
export function formatPriceInput(pence: number | null | undefined): string {
  return pence ? formatShortPrice(pence).replace(/[£,]/g, '') : '';
}

export function describePackageRate(
  pricePerHourPence: number,
  hours: PackageHours,
  pricePence: number,
): string {
  const rate = `${formatShortPrice(getPackageShare({ hours, pricePence }, 60))} an hour`;
  return pricePence > getLessonPrice(pricePerHourPence, hours * 60)
    ? `${rate}, which is more than your single lessons.`
    : rate;
}
