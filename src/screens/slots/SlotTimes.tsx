import { DAY_PARTS, formatTime, getDayPart } from '@kerbside/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/theme/tokens';
import { Grid } from '@/ui/Grid';
import { useHaptics } from '@/ui/haptics';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { Tile } from '@/ui/Tile';
import { useWindowClass } from '@/ui/use-window-class';

interface SlotTimesProps {
  /** The free starts of one day. */
  starts: readonly string[];
  value?: string | null;
  onChange: (startAt: string) => void;
}

export function SlotTimes({ starts, value, onChange }: SlotTimesProps): ReactNode {
  const playHaptic = useHaptics();
  const { isWide } = useWindowClass();
  const isSelectable = value !== undefined;
  const groups = DAY_PARTS.map((dayPart) => ({
    dayPart,
    starts: starts.filter((startAt) => getDayPart(startAt) === dayPart),
  })).filter((group) => group.starts.length > 0);

  return (
    <Stack gap="md" style={styles.groups}>
      {groups.map((group) => (
        <Stack key={group.dayPart} gap="sm">
          <Text variant="overline" tone="muted">
            {group.dayPart}
          </Text>
          <Grid
            columns={isWide ? 6 : 4}
            role={isSelectable ? 'radiogroup' : 'group'}
            aria-label={group.dayPart}
          >
            {group.starts.map((startAt) => (
              <Tile
                // Keyed by time of day, so that another date reuses the mounted tiles.
                key={formatTime(startAt)}
                label={formatTime(startAt)}
                selected={isSelectable ? startAt === value : undefined}
                onPress={() => {
                  playHaptic('selection');
                  onChange(startAt);
                }}
              />
            ))}
          </Grid>
        </Stack>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ groups: { paddingTop: space.xs } });
