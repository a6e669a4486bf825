import {
  formatBlockTime,
  formatLessonTime,
  type DiaryItem,
  type Instant,
  type LessonOccurrence,
} from '@kerbside/core';

import type { Tone } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import type { IconName } from '@/ui/Icon';

export interface EntryAppearance {
  label: string;
  tone: Tone;
  icon?: IconName;
  /** The time is held but not agreed, and is drawn with a dashed outline. */
  isTentative?: boolean;
}

export const ENTRY_APPEARANCES = {
  confirmed: { label: 'Confirmed', tone: 'success' },
  unmarked: { label: 'To mark', tone: 'warning', icon: 'create-outline' },
  completed: { label: 'Completed', tone: 'success', icon: 'checkmark' },
  noShow: { label: 'No-show', tone: 'danger', icon: 'close' },
  requested: {
    label: 'Needs your answer',
    tone: 'warning',
    icon: 'hourglass-outline',
    isTentative: true,
  },
  suggested: {
    label: 'New time suggested',
    tone: 'info',
    icon: 'paper-plane-outline',
    isTentative: true,
  },
  moveTarget: { label: 'May move here', tone: 'info', icon: 'swap-horizontal', isTentative: true },
} satisfies Record<string, EntryAppearance>;

export const CLASH_LABEL = 'Clashes with a block';

export function getEntryAppearance(
  { entry, range }: LessonOccurrence,
  now: Instant,
): EntryAppearance {
  if (entry.isMoveTarget) return ENTRY_APPEARANCES.moveTarget;
  switch (entry.status) {
    case 'requested':
    case 'suggested':
    case 'completed':
      return ENTRY_APPEARANCES[entry.status];
    case 'no_show':
      return ENTRY_APPEARANCES.noShow;
    default:
      return now < range.end ? ENTRY_APPEARANCES.confirmed : ENTRY_APPEARANCES.unmarked;
  }
}

/** An overlap needs attention only until the lesson ends. */
export function hasClash(lesson: LessonOccurrence, now: Instant): boolean {
  return lesson.overlapsBlock && now < lesson.range.end;
}

export function getItemAccessibleName(item: DiaryItem, now: Instant): string {
  if (item.type === 'block') {
    return ['Blocked time', item.block.note, formatBlockTime(item.range)]
      .filter(Boolean)
      .join(', ');
  }
  const { learnerName, startAt, durationMin, outcode } = item.entry;
  return [
    learnerName,
    formatLessonTime(startAt, durationMin),
    getEntryAppearance(item, now).label,
    outcode,
    hasClash(item, now) && CLASH_LABEL,
  ]
    .filter(Boolean)
    .join(', ');
}

/** The colour of an item's leading bar or outline. */
export function useEdgeColor(tone: Tone): string {
  const { colors, tones } = useTheme();
  const graphicColors: Partial<Record<Tone, string>> = {
    neutral: colors.borderStrong,
    success: colors.accent,
    warning: colors.amber,
  };
  return graphicColors[tone] ?? tones[tone].text;
}
