import {
  formatMiles,
  formatRelativeDateTime,
  formatShortPrice,
  GEARBOX_LABELS,
  type Instant,
  type InstructorSummary,
  type SearchResult,
} from '@kerbside/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoAvatar } from '@/components/PhotoAvatar';
import { OUTSIDE_AREA_LABEL, SHORT_GEARBOX_LABELS } from '@/screens/instructor/instructor-options';
import { describeRating } from '@/screens/instructor/rating';
import { RatingLine } from '@/screens/instructor/RatingLine';
import { TypePill } from '@/screens/instructor/TypePill';
import { Card } from '@/ui/Card';
import { Divider } from '@/ui/Divider';
import { Icon } from '@/ui/Icon';
import { IconLine } from '@/ui/IconLine';
import { Pill } from '@/ui/Pill';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { useWindowClass } from '@/ui/use-window-class';

interface InstructorCardProps {
  /** A preview has no search position, so it omits the fields that depend on one. */
  instructor: Omit<InstructorSummary, 'id' | 'lat' | 'lng'> & Partial<SearchResult>;
  now: Instant;
  onPress?: () => void;
}

export function InstructorCard({ instructor, now, onPress }: InstructorCardProps): ReactNode {
  const { isCompact } = useWindowClass();
  const { name, type, gearbox, distanceKm, nextFreeAt } = instructor;
  const price = formatShortPrice(instructor.pricePerHourPence);
  const isOutsideArea = instructor.coversPickup === false;
  const location = distanceKm === undefined ? instructor.town : formatMiles(distanceKm);
  const ratingLine = (
    <RatingLine instructor={instructor} details={[SHORT_GEARBOX_LABELS[gearbox], location]} />
  );
  const availability = nextFreeAt
    ? `Next free ${formatRelativeDateTime(nextFreeAt, now)}`
    : 'Fully booked for now';
  const summary = [
    name,
    type,
    `${price} an hour`,
    describeRating(instructor),
    GEARBOX_LABELS[gearbox],
    location,
  ];
  const accessibleName = [...summary, availability, isOutsideArea && OUTSIDE_AREA_LABEL]
    .filter(Boolean)
    .join(', ');

  return (
    <Card
      gap={isCompact ? 'sm' : 'md'}
      testID="instructor-card"
      aria-label={onPress && accessibleName}
      onPress={onPress}
    >
      <Row gap="md">
        <PhotoAvatar name={name} photoUrl={instructor.photoUrl} size={isCompact ? 46 : 56} />
        <View style={styles.summary}>
          <View style={styles.nameRow}>
            <Text variant="cardTitle">{name}</Text>
            <TypePill type={type} />
          </View>
          {!isCompact && ratingLine}
        </View>
        <Stack align="flex-end">
          <Text variant="price">{price}</Text>
          <Text variant="meta" tone="muted">
            an hour
          </Text>
        </Stack>
      </Row>
      {isCompact && ratingLine}
      {nextFreeAt !== undefined && (
        <>
          <Divider />
          <Row>
            <Row flex wrap gap="xs" justify="space-between">
              <IconLine
                icon="time-outline"
                variant="metaStrong"
                tone={nextFreeAt ? 'success' : 'muted'}
              >
                {availability}
              </IconLine>
              {isOutsideArea && <Pill tone="warning" label={OUTSIDE_AREA_LABEL} />}
            </Row>
            <Icon name="chevron-forward" size={16} tone="muted" />
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, rowGap: 2 },
  nameRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
  },
});
