import {
  formatHours,
  formatShortPrice,
  getPackageSaving,
  getPackageShare,
  PACKAGE_HOURS,
  type InstructorPrices,
  type PackageHours,
} from '@kerbside/core';
import type { ReactNode } from 'react';

import { Grid } from '@/ui/Grid';
import { Tile } from '@/ui/Tile';
import { useWindowClass } from '@/ui/use-window-class';

interface PackageTilesProps extends InstructorPrices {
  /** Makes the tiles radios. Without it they are buttons. */
  value?: PackageHours | null;
  onSelect: (hours: PackageHours) => void;
}

export function PackageTiles({
  pricePerHourPence,
  packagePrices,
  value,
  onSelect,
}: PackageTilesProps): ReactNode {
  const { isCompact } = useWindowClass();
  const isSelectable = value !== undefined;
  return (
    <Grid
      columns={PACKAGE_HOURS.length}
      role={isSelectable ? 'radiogroup' : 'group'}
      aria-label="Packages"
    >
      {PACKAGE_HOURS.map((hours) => {
        const savingPence = getPackageSaving(pricePerHourPence, hours, packagePrices[hours]);
        const saving = savingPence > 0 ? `Save ${formatShortPrice(savingPence)}` : undefined;
        const hourlyRate = `${formatShortPrice(getPackageShare({ hours, pricePence: packagePrices[hours] }, 60))}/h`;
        // A narrow tile has no room for the pill's padding.
        const badge = isCompact ? undefined : saving;
        return (
          <Tile
            key={hours}
            label={formatHours(hours)}
            figure={formatShortPrice(packagePrices[hours])}
            badge={badge}
            detail={badge ? undefined : (saving ?? hourlyRate)}
            selected={isSelectable ? hours === value : undefined}
            onPress={() => onSelect(hours)}
          />
        );
      })}
    </Grid>
  );
}
