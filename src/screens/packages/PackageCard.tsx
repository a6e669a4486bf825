import {
  formatHourCount,
  formatPackageName,
  formatUnusedHours,
  getHoursLeft,
  isPackageOpen,
  type LessonPackage,
  type Role,
} from '@kerbside/core';
import { useState, type ReactNode } from 'react';

import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Pill } from '@/ui/Pill';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { getHoursTaken } from './package-text';
import { isPackageCurrent } from './package-visibility';
import { PackageBalanceBar } from './PackageBalanceBar';
import { PackageSheet } from './PackageSheet';

interface PackageCardProps {
  lessonPackage: LessonPackage;
  viewer: Role;
  onPackageClosed?: () => void;
}

function Balance({ lessonPackage }: { lessonPackage: LessonPackage }): ReactNode {
  if (!isPackageOpen(lessonPackage)) return <Pill label="Closed" />;
  if (!isPackageCurrent(lessonPackage)) return <Pill label="All used" tone="success" />;
  const hoursLeft = getHoursLeft(lessonPackage);
  return (
    <Text variant="price">
      {formatHourCount(hoursLeft)}
      <Text variant="meta" tone="muted">
        {hoursLeft > 0 && hoursLeft <= 1 ? ' hour left' : ' hours left'}
      </Text>
    </Text>
  );
}

/** A package's balance. A tap opens its details, with booking and closing. */
export function PackageCard(props: PackageCardProps): ReactNode {
  const { lessonPackage, viewer } = props;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const taken = `${formatHourCount(getHoursTaken(lessonPackage))} taken`;
  const usage = isPackageCurrent(lessonPackage)
    ? `${taken}, ${formatHourCount(lessonPackage.hoursBooked)} booked`
    : taken;

  return (
    <>
      <Card gap="sm" onPress={() => setIsSheetOpen(true)}>
        <Stack>
          <Row gap="xs">
            <Row flex wrap gap="xs" justify="space-between">
              <Text variant="cardTitle">{formatPackageName(lessonPackage)}</Text>
              <Balance lessonPackage={lessonPackage} />
            </Row>
            <Icon name="chevron-forward" size={16} tone="muted" />
          </Row>
          <Text variant="meta" tone="muted">
            {viewer === 'learner' ? `${lessonPackage.instructorName} · ${usage}` : usage}
          </Text>
        </Stack>
        <PackageBalanceBar lessonPackage={lessonPackage} />
        {!isPackageOpen(lessonPackage) && (
          <Text variant="label">{formatUnusedHours(lessonPackage)}</Text>
        )}
      </Card>
      {isSheetOpen && <PackageSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
