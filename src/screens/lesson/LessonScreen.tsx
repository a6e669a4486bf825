import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useBooking } from '@/api/bookings';
import { useServerNow } from '@/api/server-clock';
import { useUser } from '@/auth/session-context';
import { QueryState } from '@/components/QueryState';
import { useGoBack } from '@/navigation/use-go-back';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';

import { listActionButtons, splitDetailActions } from './actions/action-buttons';
import { LessonActions } from './actions/LessonActions';
import { LessonActionsProvider } from './actions/LessonActionsProvider';
import { CounterpartCard } from './CounterpartCard';
import { RULE_REFRESH_INTERVAL_MS } from './lesson-status';
import { LessonFacts } from './LessonFacts';
import { LessonHeadline } from './LessonHeadline';
import { LessonNotice } from './LessonNotice';

export function LessonScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const viewer = useUser().role;
  const now = useServerNow(RULE_REFRESH_INTERVAL_MS);
  const goBack = useGoBack(viewer === 'learner' ? '/learner/lessons' : '/instructor/dashboard');
  const { data: booking, error, refetch } = useBooking(id);

  const view = booking && { booking, viewer, now };
  const { pinnedActions, inlineActions } = splitDetailActions(view ? listActionButtons(view) : []);
  const hasSingleAction = pinnedActions.length === 1;

  return (
    <LessonActionsProvider viewer={viewer} layoutKey={pinnedActions.join()}>
      <Screen
        title="Lesson"
        onBack={goBack}
        onRefresh={refetch}
        footer={
          view &&
          pinnedActions.length > 0 && (
            <LessonActions
              view={view}
              actions={pinnedActions}
              size={hasSingleAction ? 'large' : 'small'}
              variant={hasSingleAction ? 'primary' : undefined}
            />
          )
        }
      >
        <QueryState
          query={{ data: view, error }}
          notFound={
            <EmptyState
              icon="help-outline"
              tone="warning"
              title="Lesson not found"
              message="It may belong to another account."
              action={{ label: 'Go back', onPress: goBack }}
            />
          }
        >
          {(loadedView) => (
            <>
              <LessonHeadline view={loadedView} />
              <LessonNotice view={loadedView} />
              <CounterpartCard view={loadedView} />
              <LessonFacts view={loadedView} />
              <LessonActions view={loadedView} actions={inlineActions} />
            </>
          )}
        </QueryState>
      </Screen>
    </LessonActionsProvider>
  );
}
