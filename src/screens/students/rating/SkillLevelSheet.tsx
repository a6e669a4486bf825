import {
  getSkillLevels,
  SKILL_LEVEL_LABELS,
  SKILL_LEVELS,
  type Skill,
  type SkillLevel,
  type StudentDetail,
} from '@kerbside/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { SKILL_LEVEL_DESCRIPTIONS } from '@/screens/progress/progress-text';
import { SkillHistory } from '@/screens/progress/SkillHistory';
import { RadioList } from '@/ui/RadioList';
import { Sheet } from '@/ui/Sheet';

import { useRatingForm } from './use-rating-form';

const LEVEL_OPTIONS = SKILL_LEVELS.map((level) => ({
  value: level,
  label: `${level} · ${SKILL_LEVEL_LABELS[level]}`,
  description: SKILL_LEVEL_DESCRIPTIONS[level],
}));

interface SkillLevelSheetProps {
  student: StudentDetail;
  skill: Skill;
  onClose: () => void;
}

export function SkillLevelSheet({ student, skill, onClose }: SkillLevelSheetProps): ReactNode {
  const { form, hasUnsavedChanges, errorMessage, saveAction } = useRatingForm({
    student,
    onSaved: onClose,
  });
  const [rating] = useWatch({ control: form.control, name: 'ratings' }) ?? [];
  const savedLevel = getSkillLevels(student.entries).get(skill.id);

  function setLevel(level: SkillLevel): void {
    form.setValue('ratings', level === savedLevel ? [] : [{ skill: skill.id, level }], {
      shouldDirty: true,
    });
  }

  return (
    <Sheet
      title={skill.name}
      subtitle={student.name}
      isDirty={hasUnsavedChanges}
      error={errorMessage}
      action={saveAction}
      onClose={onClose}
    >
      <RadioList
        label="Level"
        options={LEVEL_OPTIONS}
        value={rating?.level ?? savedLevel}
        onChange={setLevel}
      />
      <SkillHistory skill={skill} progress={student} viewer="instructor" />
    </Sheet>
  );
}
