import { DAY_MS, formatCount, HOUR_MS, MINUTE_MS } from '@kerbside/core';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { useVisibleDataFetchTime } from '@/api/data-age';
import { useIsOffline } from '@/api/reachability';
import { toServerTime, useServerNow } from '@/api/server-clock';
import { createStyles } from '@/theme/create-styles';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { useAnnouncement } from '@/ui/use-announcement';

const TITLE = 'You’re offline';

function formatAge(ageMs: number): string {
  if (ageMs < MINUTE_MS) return 'just now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  if (ageMs < DAY_MS) return `${formatCount(Math.floor(ageMs / HOUR_MS), 'hour')} ago`;
  return `${formatCount(Math.floor(ageMs / DAY_MS), 'day')} ago`;
}

function BannerContent(): ReactNode {
  const styles = useStyles();
  const fetchTime = useVisibleDataFetchTime();
  const now = useServerNow(MINUTE_MS / 2);
  useAnnouncement(TITLE);

  return (
    <Row role="status" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={18} tone="warning" />
      <Text variant="meta" tone="warning" flex>
        <Text variant="metaStrong" tone="warning">
          {TITLE}
        </Text>
        {fetchTime === null
          ? ' · Reconnecting'
          : ` · Updated ${formatAge(now - toServerTime(fetchTime))}`}
      </Text>
    </Row>
  );
}

/** Every screen mounts one, and only the focused screen's is shown. */
export function OfflineBanner(): ReactNode {
  const isOffline = useIsOffline();
  const isFocused = useIsFocused();
  return isOffline && isFocused ? <BannerContent /> : null;
}

const useStyles = createStyles(({ radius, space, tones }) => ({
  banner: {
    marginTop: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    backgroundColor: tones.warning.tint,
  },
}));
