import {
  listUnmetRequirements,
  SETUP_STEPS,
  type Instant,
  type InstructorProfile,
} from '@kerbside/core';
import type { ReactNode } from 'react';

import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { LevelMeter } from '@/ui/LevelMeter';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { openSetupPage, STEP_TITLES } from './setup-navigation';

interface SetupProgressCardProps {
  profile: InstructorProfile;
  now: Instant;
}

export function SetupProgressCard({ profile, now }: SetupProgressCardProps): ReactNode {
  const remainingSteps = new Set(listUnmetRequirements(profile, now).map(({ step }) => step));
  const [nextStep] = remainingSteps;
  const doneCount = SETUP_STEPS.length - remainingSteps.size;
  const nextTask = nextStep ? STEP_TITLES[nextStep].toLowerCase() : 'submit for review';
  return (
    <Card variant="navy">
      <Stack gap="xs">
        <Text variant="heading" headingLevel={2}>
          Finish setting up
        </Text>
        <Text variant="detail" tone="muted">
          Learners can find you once you’re verified.
        </Text>
      </Stack>
      <Stack gap="sm">
        <LevelMeter
          label="Steps done"
          level={doneCount}
          max={SETUP_STEPS.length}
          highlighted
          fullWidth
        />
        <Text variant="metaStrong">
          {doneCount} of {SETUP_STEPS.length} done · Next: {nextTask}
        </Text>
      </Stack>
      <Button
        size="small"
        label="Continue setup"
        onPress={() => openSetupPage(nextStep ?? 'preview')}
      />
    </Card>
  );
}
