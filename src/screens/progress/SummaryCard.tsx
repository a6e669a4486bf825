import {
  countUnaidedSkills,
  getDrivingTotals,
  getSkillLevels,
  SKILLS,
  type Progress,
} from '@kerbside/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/theme/tokens';
import { Card } from '@/ui/Card';
import { ProgressRing } from '@/ui/ProgressRing';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { useWindowClass } from '@/ui/use-window-class';

import { formatDrivingTotals } from './progress-text';

const COMPACT_RING_SIZE = 84;

export function SummaryCard({ title, progress }: { title: string; progress: Progress }): ReactNode {
  const { isCompact } = useWindowClass();
  return (
    <Card variant="navy">
      <Row gap={isCompact ? 'md' : 'xl'} style={!isCompact && styles.content}>
        <ProgressRing
          label="Skills done unaided"
          value={countUnaidedSkills(getSkillLevels(progress.entries))}
          max={SKILLS.length}
          size={isCompact ? COMPACT_RING_SIZE : undefined}
        />
        <Stack flex gap="xs">
          <Text variant="heading">{title}</Text>
          <Text variant={isCompact ? 'meta' : 'detail'} tone="muted">
            {formatDrivingTotals(getDrivingTotals(progress.lessons), isCompact ? '\n' : undefined)}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ content: { paddingVertical: 2, paddingLeft: space.xs } });
