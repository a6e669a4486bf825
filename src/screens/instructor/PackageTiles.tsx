import {
  formatHours,
  formatShortPrice,
  getPackageSaving,
  PACKAGE_HOURS,
  type InstructorPrices,
  type PackageHours,
} from '@kerbside/core';
import type { ReactNode } from 'react';

import { Grid } from '@/ui/Grid';
import { Tile } from '@/ui/Tile';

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
  const isSelectable = value !== undefined;
  return (
    <Grid
      columns={PACKAGE_HOURS.length}
      role={isSelectable ? 'radiogroup' : 'group'}
      aria-label="Packages"
    >
      {PACKAGE_HOURS.map((hours) => {
        const savingPence = getPackageSaving(pricePerHourPence, hours, packagePrices[hours]);
        return (
          <Tile
            key={hours}
            label={formatHours(hours)}
            figure={formatShortPrice(packagePrices[hours])}
            badge={savingPence > 0 ? `Save ${formatShortPrice(savingPence)}` : undefined}
            selected={isSelectable ? hours === value : undefined}
            onPress={() => onSelect(hours)}
          />
        );
      })}
    </Grid>
  );
}
