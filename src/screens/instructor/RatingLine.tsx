import type { InstructorSummary } from '@kerbside/core';
import type { ReactNode } from 'react';

import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';

import { describeRating, formatRating } from './rating';

interface RatingLineProps {
  instructor: Pick<InstructorSummary, 'ratingAvg' | 'reviewCount'>;
  /** Follow the rating, separated by dots. */
  details: readonly string[];
}

function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}

export function RatingLine({ instructor, details }: RatingLineProps): ReactNode {
  const { ratingAvg, reviewCount } = instructor;
  const hasReviews = reviewCount > 0;
  return (
    <Text
      variant="meta"
      tone="muted"
      accessibilityLabel={[describeRating(instructor), ...details].join(', ')}
    >
      {hasReviews && (
        <Text variant="metaStrong">
          <Icon name="star" size={13} tone="amber" /> {formatRating(ratingAvg)}{' '}
        </Text>
      )}
      {[hasReviews ? `(${reviewCount})` : 'New', ...details.map(preventLineBreaks)].join(' · ')}
    </Text>
  );
}
