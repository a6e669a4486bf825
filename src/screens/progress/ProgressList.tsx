import { getSkillLevels, SKILL_GROUPS, type Progress, type Role, type Skill } from '@kerbside/core';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { ListScreen } from '@/ui/ListScreen';
import type { ScreenFrameProps } from '@/ui/ScreenFrame';
import { Segments } from '@/ui/Segments';
import { Stack } from '@/ui/Stack';

import { InstructorHistoryCard } from './InstructorHistoryCard';
import { LessonHistoryCard } from './LessonHistoryCard';
import { LessonReportCard } from './LessonReportCard';
import {
  getCurrentGroupIndex,
  listProgressRows,
  PROGRESS_TABS,
  type ProgressRow,
  type ProgressTab,
  type SkillGroup,
} from './progress-rows';
import { SkillGroupCard } from './SkillGroupCard';

interface ProgressListProps extends ScreenFrameProps {
  progress: Progress;
  viewer: Role;
  /** Shown above the tabs. */
  summary: ReactNode;
  emptyNotes: ReactNode;
  emptyHistory?: ReactNode;
  onSkillPress: (skill: Skill) => void;
}

/** One learner's skills, notes and lessons: the Progress tab, and an instructor's student screen. */
export function ProgressList({
  progress,
  viewer,
  summary,
  emptyNotes,
  emptyHistory,
  onSkillPress,
  ...frameProps
}: ProgressListProps): ReactNode {
  const [tab, setTab] = useState<ProgressTab>('skills');
  const levels = useMemo(() => getSkillLevels(progress.entries), [progress.entries]);
  // Fixed at mount, so that a new rating does not reorder the groups being read.
  const [firstGroupIndex] = useState(() => getCurrentGroupIndex(progress));
  const rows = useMemo(
    () => listProgressRows(progress, tab, viewer, firstGroupIndex),
    [progress, tab, viewer, firstGroupIndex],
  );
  const [expandedByGroup, setExpandedByGroup] = useState<Record<string, boolean>>({});

  function isExpanded(group: SkillGroup): boolean {
    return expandedByGroup[group.name] ?? group === SKILL_GROUPS[firstGroupIndex];
  }

  function renderGroup(group: SkillGroup): ReactElement {
    return (
      <SkillGroupCard
        key={group.name}
        group={group}
        levels={levels}
        isExpanded={isExpanded(group)}
        onToggle={() =>
          setExpandedByGroup({ ...expandedByGroup, [group.name]: !isExpanded(group) })
        }
        onSkillPress={onSkillPress}
      />
    );
  }

  function renderRow(row: ProgressRow): ReactElement {
    switch (row.type) {
      case 'skills':
        return <Stack gap="md">{row.groups.map(renderGroup)}</Stack>;
      case 'report':
        return <LessonReportCard report={row.report} viewer={viewer} />;
      case 'instructors':
        return <InstructorHistoryCard histories={row.histories} />;
      case 'lesson':
        return <LessonHistoryCard lesson={row.lesson} viewer={viewer} />;
    }
  }

  return (
    <ListScreen
      {...frameProps}
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item }) => renderRow(item)}
      listHeader={
        <>
          {summary}
          <Segments label="Progress" options={PROGRESS_TABS} value={tab} onChange={setTab} />
        </>
      }
      empty={tab === 'notes' ? emptyNotes : emptyHistory}
    />
  );
}
