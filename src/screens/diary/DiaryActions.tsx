import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { useIsOffline } from '@/api/reachability';
import { Chip } from '@/ui/Chip';
import { IconButton } from '@/ui/IconButton';
import { useWindowClass } from '@/ui/use-window-class';

import type { DiaryView } from './diary-view';

const MIN_WIDTH_FOR_TODAY_LABEL = 384;

interface DiaryActionsProps {
  view: DiaryView;
  isCurrentWeek: boolean;
  onToday: () => void;
  onViewChange: (view: DiaryView) => void;
  onBlockTime: () => void;
}

function TodayButton({ onPress }: { onPress: () => void }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDTH_FOR_TODAY_LABEL ? (
    <IconButton icon="today-outline" label="Today" onPress={onPress} />
  ) : (
    <Chip label="Today" onPress={onPress} />
  );
}

export function DiaryActions({
  view,
  isCurrentWeek,
  onToday,
  onViewChange,
  onBlockTime,
}: DiaryActionsProps): ReactNode {
  const isOffline = useIsOffline();
  const { isCompact } = useWindowClass();
  const otherView = view === 'grid' ? 'list' : 'grid';
  return (
    <>
      {!isCurrentWeek && <TodayButton onPress={onToday} />}
      <IconButton
        icon={`${otherView}-outline`}
        label={`Show as ${otherView}`}
        onPress={() => onViewChange(otherView)}
      />
      <IconButton
        icon="time-outline"
        label="Hours"
        showLabel={!isCompact}
        onPress={() => router.navigate('/instructor/hours')}
      />
      <IconButton
        variant="primary"
        icon="add"
        label="Block time"
        disabled={isOffline}
        onPress={onBlockTime}
      />
    </>
  );
}
