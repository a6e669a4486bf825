import type { Skill } from '@kerbside/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useProgress } from '@/api/progress';
import { QueryFallback } from '@/components/QueryFallback';
import { EmptyState } from '@/ui/EmptyState';
import { IconLine } from '@/ui/IconLine';
import { Screen } from '@/ui/Screen';

import { ProgressList } from './ProgressList';
import { ProgressSkeleton } from './ProgressSkeleton';
import { SkillDetailSheet } from './SkillDetailSheet';
import { SummaryCard } from './SummaryCard';

export function ProgressScreen(): ReactNode {
  const progressQuery = useProgress();
  const progress = progressQuery.data;
  const [selectedSkill, setSelectedSkill] = useState<Skill | null>(null);

  if (!progress) {
    return (
      <Screen title="Progress">
        <QueryFallback query={progressQuery} skeleton={<ProgressSkeleton />} />
      </Screen>
    );
  }

  return (
    <>
      <ProgressList
        title="Progress"
        viewer="learner"
        progress={progress}
        onRefresh={progressQuery.refetch}
        onSkillPress={setSelectedSkill}
        summary={
          <>
            <SummaryCard title={'Skills you can\ndo unaided'} progress={progress} />
            {progress.entries.length === 0 && (
              <IconLine icon="information-circle-outline" tone="muted">
                These are the skills you need for your test. Your instructor rates them after each
                lesson.
              </IconLine>
            )}
          </>
        }
        emptyNotes={
          <EmptyState
            icon="document-text-outline"
            title="No notes yet"
            message="After a lesson, come here to read what went well and what to practise."
          />
        }
        emptyHistory={
          <EmptyState
            icon="car-outline"
            title="No lessons yet"
            message="Every lesson you take is listed here, whoever teaches it."
            action={{
              label: 'Find an instructor',
              onPress: () => router.navigate('/learner/search'),
            }}
          />
        }
      />
      {selectedSkill && (
        <SkillDetailSheet
          skill={selectedSkill}
          progress={progress}
          onClose={() => setSelectedSkill(null)}
        />
      )}
    </>
  );
}
