import { formatPrice } from '../money/format-money.ts';
import { formatHours } from '../time/format-time.ts';
import { getHoursLeft, getUnusedValue, type PackageBalance } from './package.ts';

/** '10 hour package' */
export function formatPackageName({ hours }: Pick<PackageBalance, 'hours'>): string {
  return `${hours} hour package`;
}

/** '3½ hours unused, worth £133.00' */
export function formatUnusedHours(lessonPackage: PackageBalance): string {
  const value = formatPrice(getUnusedValue(lessonPackage));
  return `${formatHours(getHoursLeft(lessonPackage))} unused, worth ${value}`;
}
