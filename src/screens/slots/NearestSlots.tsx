import {
  findNearestSlots,
  formatDate,
  formatDateTime,
  formatTime,
  toLondonDate,
} from '@kerbside/core';
import type { ReactNode } from 'react';

import { Grid } from '@/ui/Grid';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { Tile } from '@/ui/Tile';

const NEAREST_SLOT_COUNT = 3;

interface NearestSlotsProps {
  starts: readonly string[];
  targetAt: string;
  value: string | null;
  onChange: (startAt: string) => void;
  title?: string;
}

/** The three free starts nearest to `targetAt`. Renders nothing when `starts` has no other. */
export function NearestSlots({
  starts,
  targetAt,
  value,
  onChange,
  title = 'Nearest free times',
}: NearestSlotsProps): ReactNode {
  const nearestStarts = findNearestSlots(starts, targetAt, NEAREST_SLOT_COUNT);
  if (nearestStarts.length === 0) return null;

  return (
    <Stack gap="sm">
      <Text variant="overline" tone="muted">
        {title}
      </Text>
      <Grid columns={NEAREST_SLOT_COUNT} role="radiogroup" aria-label={title}>
        {nearestStarts.map((startAt) => (
          <Tile
            key={startAt}
            label={formatTime(startAt)}
            detail={formatDate(toLondonDate(startAt))}
            aria-label={formatDateTime(startAt)}
            selected={startAt === value}
            onPress={() => onChange(startAt)}
          />
        ))}
      </Grid>
    </Stack>
  );
}
