import {
  getSkillLevels,
  isUnaided,
  SKILL_LEVEL_LABELS,
  SKILL_LEVELS,
  type Progress,
  type Skill,
} from '@kerbside/core';
import type { ReactNode } from 'react';

import { Notice } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';

import { SKILL_LEVEL_DESCRIPTIONS } from './progress-text';
import { SkillHistory } from './SkillHistory';

interface SkillDetailSheetProps {
  skill: Skill;
  progress: Progress;
  onClose: () => void;
}

export function SkillDetailSheet({ skill, progress, onClose }: SkillDetailSheetProps): ReactNode {
  const level = getSkillLevels(progress.entries).get(skill.id);
  const nextLevel = SKILL_LEVELS.find((candidate) => candidate > (level ?? 0));
  return (
    <Sheet
      title={skill.name}
      subtitle={
        level
          ? `Level ${level} of ${SKILL_LEVELS.length}`
          : 'Your instructor rates this once you’ve tried it.'
      }
      onClose={onClose}
    >
      {level && (
        <Notice
          tone={isUnaided(level) ? 'success' : 'neutral'}
          icon="car-outline"
          title={`Now: ${SKILL_LEVEL_LABELS[level]}`}
          message={SKILL_LEVEL_DESCRIPTIONS[level]}
        />
      )}
      {nextLevel && (
        <Notice
          icon="flag-outline"
          title={`Next: ${SKILL_LEVEL_LABELS[nextLevel]}`}
          message={SKILL_LEVEL_DESCRIPTIONS[nextLevel]}
        />
      )}
      <SkillHistory skill={skill} progress={progress} viewer="learner" />
    </Sheet>
  );
}
