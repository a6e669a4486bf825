import { countDaysBetween, formatDate, toLondonDate, type Review } from '@kerbside/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getServerNow } from '@/api/server-clock';
import { space } from '@/theme/tokens';
import { Card } from '@/ui/Card';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Stars } from '@/ui/Stars';
import { Text } from '@/ui/Text';

const RECENT_DAY_COUNT = 180;

interface ReviewCardProps {
  review: Review;
  onReport?: (review: Review) => void;
}

/** '2 Jan' for a recent review, otherwise 'Jan 2026'. */
function formatReviewDate(createdAt: string): string {
  const date = toLondonDate(createdAt);
  const isRecent = countDaysBetween(date, toLondonDate(getServerNow())) <= RECENT_DAY_COUNT;
  return formatDate(date, isRecent ? 'dayMonth' : 'monthYear');
}

export function ReviewCard({ review, onReport }: ReviewCardProps): ReactNode {
  return (
    <Card testID="review-card" gap="xs">
      <Row>
        <Stack flex>
          <Row wrap>
            <Text variant="bodyStrong">{review.authorFirstName}</Text>
            <Stars rating={review.stars} size={15} />
          </Row>
          <Text variant="meta" tone="muted">
            Verified lesson · {formatReviewDate(review.createdAt)}
          </Text>
        </Stack>
        {onReport && (
          <Stack style={styles.report}>
            <IconButton
              variant="plain"
              icon="flag-outline"
              label={`Report the review by ${review.authorFirstName}`}
              onPress={() => onReport(review)}
            />
          </Stack>
        )}
      </Row>
      {review.text ? <Text>{review.text}</Text> : null}
    </Card>
  );
}

const styles = StyleSheet.create({ report: { marginTop: -space.md, marginRight: -space.sm } });
