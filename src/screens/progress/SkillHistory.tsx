import {
  getFirstName,
  getInstructorName,
  listRatings,
  SKILL_LEVEL_LABELS,
  type Progress,
  type Role,
  type Skill,
} from '@kerbside/core';
import type { ReactNode } from 'react';

import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { formatHistoryDate } from './progress-text';
import { SkillLevelRow } from './SkillLevelRow';

interface SkillHistoryProps {
  skill: Skill;
  progress: Progress;
  viewer: Role;
}

export function SkillHistory({ skill, progress, viewer }: SkillHistoryProps): ReactNode {
  const ratings = listRatings(progress.entries).filter((rating) => rating.skill === skill.id);
  if (ratings.length === 0) return null;
  return (
    <Stack role="group" aria-label="Ratings so far" gap="md">
      <Text variant="overline" tone="muted" headingLevel={3}>
        Ratings so far
      </Text>
      {ratings.map(({ id, level, createdAt, instructorId }) => {
        const date = formatHistoryDate(createdAt);
        const author = getFirstName(getInstructorName(progress.lessons, instructorId));
        return (
          <SkillLevelRow
            key={id}
            name={SKILL_LEVEL_LABELS[level]}
            level={level}
            detail={viewer === 'learner' ? `${date} · ${author}` : date}
          />
        );
      })}
    </Stack>
  );
}
