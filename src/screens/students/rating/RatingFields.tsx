import {
  getFirstName,
  getSkillLevels,
  LIMITS,
  SKILLS,
  suggestSkillsToRate,
  type SkillId,
  type SkillLevel,
  type StudentDetail,
} from '@kerbside/core';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '@/ui/Button';
import { FormTextField } from '@/ui/form/FormTextField';
import { Stack } from '@/ui/Stack';

import { LevelPicker } from './LevelPicker';
import { SkillChoiceSheet } from './SkillChoiceSheet';
import type { RatingForm } from './use-rating-form';

/** Starts with the likeliest skills. Only those that the instructor taps are saved. */
export function RatingFields({
  form,
  student,
}: {
  form: RatingForm;
  student: StudentDetail;
}): ReactNode {
  const levels = getSkillLevels(student.entries);
  const ratings = useWatch({ control: form.control, name: 'ratings' }) ?? [];
  const [skillIds, setSkillIds] = useState(() => suggestSkillsToRate(levels));
  const [isChoosing, setIsChoosing] = useState(false);
  const skills = skillIds.flatMap((skillId) => SKILLS.filter(({ id }) => id === skillId));

  function setLevel(skill: SkillId, level: SkillLevel | undefined): void {
    const otherRatings = ratings.filter((rating) => rating.skill !== skill);
    form.setValue('ratings', level ? [...otherRatings, { skill, level }] : otherRatings, {
      shouldDirty: true,
    });
  }

  function toggleSkill(skillId: SkillId): void {
    setSkillIds(
      skillIds.includes(skillId) ? skillIds.filter((id) => id !== skillId) : [...skillIds, skillId],
    );
    setLevel(skillId, undefined);
  }

  return (
    <Stack gap="lg">
      {skills.map((skill) => (
        <LevelPicker
          key={skill.id}
          skill={skill}
          previousLevel={levels.get(skill.id)}
          value={ratings.find((rating) => rating.skill === skill.id)?.level}
          onChange={(level) => setLevel(skill.id, level)}
        />
      ))}
      <Button
        variant="secondary"
        size="small"
        icon="add"
        label="Other skills"
        onPress={() => setIsChoosing(true)}
      />
      <FormTextField
        form={form}
        name="note"
        multiline
        label="Note (optional)"
        placeholder="What went well, and what to practise"
        hint={`${getFirstName(student.name)} can read this.`}
        characterLimit={LIMITS.progressNoteLength}
      />
      {isChoosing && (
        <SkillChoiceSheet
          selectedIds={skillIds}
          onToggle={toggleSkill}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Stack>
  );
}
