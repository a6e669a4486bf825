import { isUnaided, type SkillLevel } from '@kerbside/core';
import type { ReactNode } from 'react';

import { LevelMeter } from '@/ui/LevelMeter';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { getLevelLabel } from './progress-text';

interface SkillLevelRowProps {
  name: string;
  level: SkillLevel | undefined;
  /** Defaults to the name of `level`. */
  detail?: string;
}

export function SkillLevelRow({
  name,
  level,
  detail = getLevelLabel(level),
}: SkillLevelRowProps): ReactNode {
  return (
    <Row gap="md">
      <Stack flex>
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="meta" tone="muted">
          {detail}
        </Text>
      </Stack>
      <LevelMeter label={name} level={level ?? 0} highlighted={isUnaided(level)} />
    </Row>
  );
}
