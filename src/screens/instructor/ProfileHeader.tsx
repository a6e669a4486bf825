import {
  formatMiles,
  GEARBOX_LABELS,
  type InstructorSummary,
  type PublicInstructor,
} from '@kerbside/core';
import type { ReactNode } from 'react';

import { PhotoAvatar } from '@/components/PhotoAvatar';
import { IconLine } from '@/ui/IconLine';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { useWindowClass } from '@/ui/use-window-class';

import { RatingLine } from './RatingLine';
import { TypePill } from './TypePill';

interface ProfileHeaderProps {
  /** A search row is enough; the bio, car and radius appear when they are known. */
  instructor: Omit<InstructorSummary, 'id' | 'lat' | 'lng'> & Partial<PublicInstructor>;
  headingLevel?: 1 | 2 | 3;
  /** False in the preview of a profile that has not been approved. */
  isVerified?: boolean;
}

export function ProfileHeader({
  instructor,
  headingLevel = 1,
  isVerified = true,
}: ProfileHeaderProps): ReactNode {
  const { isCompact } = useWindowClass();
  const { name, type, sponsorSchool, town, bio, car, radiusKm } = instructor;
  const school = type === 'PDI' ? sponsorSchool : null;

  return (
    <Stack gap="md">
      <Row gap="md">
        <PhotoAvatar name={name} photoUrl={instructor.photoUrl} size={isCompact ? 64 : 80} />
        <Stack flex gap="xs">
          <Text variant={isCompact ? 'price' : 'title'} headingLevel={headingLevel}>
            {name}
          </Text>
          <TypePill type={type} detail={isVerified ? 'badge verified' : undefined} />
          <RatingLine
            instructor={instructor}
            details={[GEARBOX_LABELS[instructor.gearbox], town]}
          />
        </Stack>
      </Row>
      {bio ? <Text>{bio}</Text> : null}
      {school || car || radiusKm ? (
        <Stack gap="xs">
          {school ? <IconLine icon="school-outline">Trainee with {school}</IconLine> : null}
          {car ? <IconLine icon="car-outline">{car}</IconLine> : null}
          {radiusKm ? (
            <IconLine icon="location-outline">
              Picks up within {formatMiles(radiusKm)} of their base
            </IconLine>
          ) : null}
        </Stack>
      ) : null}
    </Stack>
  );
}
