import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorMessage, isRefusal } from '@/api/api-error';
import { getCounterpart, type LessonView } from '@/screens/lesson/lesson-status';
import type { ButtonProps } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { useToast } from '@/ui/ToastProvider';

import { listActionButtons, type LessonAction } from './action-buttons';
import { useLessonActions } from './lesson-actions-context';
import { LessonActionButton } from './LessonActionButton';

interface LessonActionsProps extends Pick<ButtonProps, 'size' | 'variant'> {
  view: LessonView;
  /** The actions that belong in this position. Only those available now are shown. */
  actions: readonly LessonAction[];
}

/** A row of action buttons, with the refusal of a one-tap action above it. */
export function LessonActions({
  view,
  actions,
  size = 'small',
  variant,
}: LessonActionsProps): ReactNode {
  const { booking, viewer } = view;
  const toast = useToast();
  const { isLayoutSettling } = useLessonActions();
  const [failure, setFailure] = useState<{ stateKey: string; error: Error } | null>(null);
  // List rows are recycled, and a failure describes only the state in which it happened.
  const stateKey = [booking.id, booking.status, booking.moveStartAt].join('/');
  const buttons = listActionButtons(view).filter(({ action }) => actions.includes(action));

  function handleErrorChange(error: Error | null): void {
    setFailure(error && { stateKey, error });
    // The refetch after this refusal removes the buttons, and the inline notice with them.
    if (isRefusal(error, 'invalid_state')) {
      toast.showFailure(`${getCounterpart(booking, viewer).name}: ${error.message}`);
    }
  }

  if (buttons.length === 0) return null;
  return (
    <Stack gap="sm">
      {failure?.stateKey === stateKey && (
        <Notice tone="danger" message={getErrorMessage(failure.error)} />
      )}
      <Row wrap style={isLayoutSettling && styles.inert}>
        {buttons.map(({ action, label, isPrimary }) => (
          <LessonActionButton
            key={`${booking.id}/${action}`}
            action={action}
            view={view}
            onErrorChange={handleErrorChange}
            label={label}
            size={size}
            variant={variant ?? (isPrimary ? 'primary' : 'secondary')}
            flex={variant !== 'text'}
            style={isPrimary && styles.primary}
          />
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
  primary: { flexGrow: 8 },
});
