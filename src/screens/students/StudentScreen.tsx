import { formatRelativeDateTime, MINUTE_MS, type Skill } from '@kerbside/core';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { isRecordMissing } from '@/api/api-error';
import { usePackages } from '@/api/packages';
import { useStudent } from '@/api/progress';
import { useIsOffline } from '@/api/reachability';
import { useServerNow } from '@/api/server-clock';
import { QueryFallback } from '@/components/QueryFallback';
import { useGoBack } from '@/navigation/use-go-back';
import { isPackageCurrent, isPackageVisible } from '@/screens/packages/package-visibility';
import { PackageCard } from '@/screens/packages/PackageCard';
import { ProgressList } from '@/screens/progress/ProgressList';
import { ProgressSkeleton } from '@/screens/progress/ProgressSkeleton';
import { SummaryCard } from '@/screens/progress/SummaryCard';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';

import { RateSkillsSheet } from './rating/RateSkillsSheet';
import { SkillLevelSheet } from './rating/SkillLevelSheet';

export function StudentScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const studentQuery = useStudent(id);
  const packagesQuery = usePackages(id);
  const now = useServerNow(MINUTE_MS);
  const isOffline = useIsOffline();
  const goBack = useGoBack('/instructor/students');
  const [selectedSkill, setSelectedSkill] = useState<Skill | null>(null);
  const [isRating, setIsRating] = useState(false);
  const student = studentQuery.data;

  if (isRecordMissing(studentQuery.error)) {
    return (
      <Screen title="Student" onBack={goBack}>
        <EmptyState
          icon="person-outline"
          tone="warning"
          title="Student not found"
          message="They may have deleted their account."
          action={{ label: 'Go back', onPress: goBack }}
        />
      </Screen>
    );
  }
  if (!student) {
    return (
      <Screen title="Student" onBack={goBack}>
        <QueryFallback query={studentQuery} skeleton={<ProgressSkeleton />} />
      </Screen>
    );
  }

  // The newest package stays after it closes, because its unused hours may need settling.
  const packages = packagesQuery.data
    ?.filter(isPackageVisible)
    .filter((lessonPackage, index) => index === 0 || isPackageCurrent(lessonPackage));

  return (
    <>
      <ProgressList
        title={student.name}
        subtitle={
          student.nextLessonAt
            ? `Next lesson ${formatRelativeDateTime(student.nextLessonAt, now)}`
            : 'Nothing booked'
        }
        viewer="instructor"
        progress={student}
        onBack={goBack}
        onRefresh={() => Promise.all([studentQuery.refetch(), packagesQuery.refetch()])}
        onSkillPress={setSelectedSkill}
        summary={
          <>
            <SummaryCard title={'Skills they can\ndo unaided'} progress={student} />
            {packages?.map((lessonPackage) => (
              <PackageCard
                key={lessonPackage.id}
                lessonPackage={lessonPackage}
                viewer="instructor"
              />
            ))}
          </>
        }
        emptyNotes={
          <EmptyState
            icon="document-text-outline"
            title="No notes yet"
            message="Tap Rate skills to write one. Your student can read it too."
          />
        }
        footer={
          <Button label="Rate skills" disabled={isOffline} onPress={() => setIsRating(true)} />
        }
      />
      {selectedSkill && (
        <SkillLevelSheet
          student={student}
          skill={selectedSkill}
          onClose={() => setSelectedSkill(null)}
        />
      )}
      {isRating && <RateSkillsSheet student={student} onClose={() => setIsRating(false)} />}
    </>
  );
}
