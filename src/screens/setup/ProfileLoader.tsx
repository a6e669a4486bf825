import type { InstructorProfile } from '@kerbside/core';
import type { ReactNode } from 'react';

import { useInstructorProfile } from '@/api/instructor-profile';
import { QueryFallback } from '@/components/QueryFallback';
import { useGoBack } from '@/navigation/use-go-back';
import { layout } from '@/theme/tokens';
import { Screen } from '@/ui/Screen';
import { Skeleton } from '@/ui/Skeleton';
import { SkeletonGroup } from '@/ui/SkeletonGroup';
import { Stack } from '@/ui/Stack';

const SKELETON_LABEL_WIDTHS = [90, 140, 70, 110];

interface ProfileLoaderProps {
  title: string;
  children: (profile: InstructorProfile) => ReactNode;
}

/** Shows a loading, failed or offline screen until the instructor's own profile is available. */
export function ProfileLoader({ title, children }: ProfileLoaderProps): ReactNode {
  const query = useInstructorProfile();
  const goBack = useGoBack();
  if (query.data) return children(query.data);

  const skeleton = (
    <SkeletonGroup>
      {SKELETON_LABEL_WIDTHS.map((width) => (
        <Stack key={width} gap="sm">
          <Skeleton width={width} height={14} />
          <Skeleton width="100%" height={layout.fieldHeight} />
        </Stack>
      ))}
    </SkeletonGroup>
  );
  return (
    <Screen narrow title={title} onBack={goBack}>
      <QueryFallback query={query} skeleton={skeleton} />
    </Screen>
  );
}
