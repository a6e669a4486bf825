import { formatCount, type PublicInstructor } from '@kerbside/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/theme/tokens';
import { Card } from '@/ui/Card';
import { ProgressBar } from '@/ui/ProgressBar';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Stars } from '@/ui/Stars';
import { Text } from '@/ui/Text';

import { formatRating } from './rating';

export function RatingSummary({ instructor }: { instructor: PublicInstructor }): ReactNode {
  const { ratingAvg, reviewCount, starCounts } = instructor;
  const rows = starCounts.map((count, index) => ({ stars: index + 1, count })).reverse();
  const distributionLabel = rows
    .map(({ stars, count }) => `${formatCount(stars, 'star')}: ${count}`)
    .join(', ');

  return (
    <Card testID="rating-summary">
      <Row gap="xl">
        <Stack align="center" gap="xs">
          <Text variant="hero">{formatRating(ratingAvg)}</Text>
          <Stars rating={ratingAvg} />
          <Text variant="meta" tone="muted">
            {formatCount(reviewCount, 'review')}
          </Text>
        </Stack>
        <Stack flex gap="xs" accessible role="img" aria-label={distributionLabel}>
          {rows.map(({ stars, count }) => (
            <Row key={stars} aria-hidden>
              <Text variant="captionStrong" tabular>
                {stars}
              </Text>
              <Stack flex>
                <ProgressBar
                  label={formatCount(stars, 'star')}
                  max={reviewCount}
                  segments={[{ value: count, color: 'amber' }]}
                />
              </Stack>
              <Text variant="caption" tone="muted" align="right" tabular style={styles.count}>
                {count}
              </Text>
            </Row>
          ))}
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ count: { minWidth: space.xxl } });
