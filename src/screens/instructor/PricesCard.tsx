import { formatShortPrice, type PackageHours, type PackagePrices } from '@kerbside/core';
import type { ReactNode } from 'react';

import { Card } from '@/ui/Card';
import { SectionHeader } from '@/ui/SectionHeader';
import { Text } from '@/ui/Text';

import { PackageTiles } from './PackageTiles';

interface PricesCardProps {
  pricePerHourPence: number;
  /** Unknown while the profile renders from its search row. */
  packagePrices?: PackagePrices;
  onSelectPackage?: (hours: PackageHours) => void;
}

export function PricesCard({
  pricePerHourPence,
  packagePrices,
  onSelectPackage,
}: PricesCardProps): ReactNode {
  return (
    <Card>
      <SectionHeader
        title="Prices"
        trailing={
          <Text variant="price">
            {formatShortPrice(pricePerHourPence)}
            <Text variant="meta" tone="muted">
              {' an hour'}
            </Text>
          </Text>
        }
      />
      {packagePrices && (
        <PackageTiles
          pricePerHourPence={pricePerHourPence}
          packagePrices={packagePrices}
          onSelect={(hours) => onSelectPackage?.(hours)}
        />
      )}
    </Card>
  );
}
