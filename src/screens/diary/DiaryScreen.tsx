import {
  addDays,
  buildDiaryLayout,
  dateInputSchema,
  getLondonInstant,
  getWeekStart,
  HOUR_MS,
  listWeekOccurrences,
  MINUTE_MS,
  toLondonDate,
  type Block,
  type DiaryItem,
  type Instant,
  type LondonDate,
  type TimeRange,
} from '@kerbside/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';

import { useDiaryWeek } from '@/api/diary';
import { useIsOffline } from '@/api/reachability';
import { useServerNow } from '@/api/server-clock';
import { QueryFallback } from '@/components/QueryFallback';
import { openBooking } from '@/navigation/open-booking';
import { Screen } from '@/ui/Screen';

import { BlockSheets, type BlockSheetState } from './blocks/BlockSheets';
import { useDiaryView } from './diary-view';
import { DiaryActions } from './DiaryActions';
import { GridSkeleton } from './grid/GridSkeleton';
import { WeekGrid } from './grid/WeekGrid';
import { WeekSwipeArea } from './grid/WeekSwipeArea';
import { WeekList } from './WeekList';
import { WeekPager } from './WeekPager';

const DEFAULT_BLOCK_START_MINUTE = 9 * 60;

/** The next whole hour in the current week, and Monday morning in any other. */
function getDefaultBlockRange(weekStart: LondonDate, now: Instant): TimeRange {
  const start =
    getWeekStart(toLondonDate(now)) === weekStart
      ? Math.ceil(now / HOUR_MS) * HOUR_MS
      : getLondonInstant(weekStart, DEFAULT_BLOCK_START_MINUTE);
  return { start, end: start + HOUR_MS };
}

/** Without `date`, the diary follows the current week. */
function showWeekOf(date: LondonDate | undefined): void {
  router.setParams({ date });
}

export function DiaryScreen(): ReactNode {
  const params = useLocalSearchParams<{ date?: string }>();
  const now = useServerNow(MINUTE_MS);
  const today = toLondonDate(now);
  const weekStart = getWeekStart(dateInputSchema.catch(today).parse(params.date));
  const weekQuery = useDiaryWeek(weekStart);
  const week = weekQuery.data;
  const layout = useMemo(() => week && buildDiaryLayout(week), [week]);

  const isOffline = useIsOffline();
  const [view, setView] = useDiaryView();
  const [sheet, setSheet] = useState<BlockSheetState | null>(null);

  function pageWeeks(weekOffset: number): void {
    showWeekOf(addDays(weekStart, 7 * weekOffset));
  }

  function openItem(item: DiaryItem): void {
    if (item.type === 'lesson') openBooking(item.entry.bookingId);
    else setSheet({ name: 'detail', occurrence: item });
  }

  function startBlock(range: TimeRange): void {
    setSheet({ name: 'form', range });
  }

  function revealBlock(block: Block): void {
    if (listWeekOccurrences(block, weekStart).length === 0) showWeekOf(toLondonDate(block.startAt));
  }

  return (
    <>
      <Screen
        title="Diary"
        scroll={view === 'list' || !layout}
        onRefresh={weekQuery.refetch}
        actions={
          <DiaryActions
            view={view}
            isCurrentWeek={weekStart === getWeekStart(today)}
            onToday={() => showWeekOf(undefined)}
            onViewChange={setView}
            onBlockTime={() => startBlock(getDefaultBlockRange(weekStart, now))}
          />
        }
        toolbar={
          <WeekPager
            weekStart={weekStart}
            week={week}
            onPage={pageWeeks}
            onSelectDate={showWeekOf}
          />
        }
      >
        {!layout && (
          <QueryFallback
            query={weekQuery}
            skeleton={view === 'grid' ? <GridSkeleton /> : undefined}
          />
        )}
        {layout && view === 'list' && <WeekList layout={layout} now={now} onItemPress={openItem} />}
        {layout && view === 'grid' && (
          <WeekSwipeArea onPage={pageWeeks}>
            <WeekGrid
              layout={layout}
              now={now}
              onItemPress={openItem}
              onGapPress={isOffline ? undefined : startBlock}
            />
          </WeekSwipeArea>
        )}
      </Screen>
      {sheet && <BlockSheets sheet={sheet} onChange={setSheet} onSaved={revealBlock} />}
    </>
  );
}
