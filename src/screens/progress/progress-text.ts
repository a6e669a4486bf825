import {
  formatCount,
  formatDate,
  formatHours,
  getYear,
  SKILL_LEVEL_LABELS,
  toLondonDate,
  type DrivingTotals,
  type SkillLevel,
} from '@kerbside/core';

import { getServerNow } from '@/api/server-clock';

export const SKILL_LEVEL_DESCRIPTIONS: Record<SkillLevel, string> = {
  1: 'Explained, and tried with full instructions',
  2: 'Improving with some help',
  3: 'Needs only the odd reminder',
  4: 'Done reliably with no help',
  5: 'Adapts it to new situations and can say why',
};

export const UNRATED_LABEL = 'Not started';

export function getLevelLabel(level: SkillLevel | undefined): string {
  return level ? SKILL_LEVEL_LABELS[level] : UNRATED_LABEL;
}

export function formatDrivingTotals(
  { lessonCount, hoursDriven }: DrivingTotals,
  separator = ' · ',
): string {
  if (lessonCount === 0) return 'No lessons completed yet';
  return `${formatCount(lessonCount, 'lesson')}${separator}${formatHours(hoursDriven)} driven`;
}

/** 'Tue 12 Jan', or 'Tue 15 Dec 2026' in another year. */
export function formatHistoryDate(instant: string): string {
  const date = toLondonDate(instant);
  const year = getYear(date);
  return year === getYear(toLondonDate(getServerNow()))
    ? formatDate(date)
    : `${formatDate(date)} ${year}`;
}
