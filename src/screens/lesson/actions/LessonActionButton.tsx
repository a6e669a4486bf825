import type { BookingAction } from '@kerbside/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useIsOffline } from '@/api/reachability';
import type { LessonView } from '@/screens/lesson/lesson-status';
import { Button, type ButtonProps } from '@/ui/Button';

import type { LessonAction } from './action-buttons';
import { getRateSkillsHref, getRebookingHref, openSearch } from './action-navigation';
import { useLessonActions, type SheetAction } from './lesson-actions-context';
import { useBookingAction } from './use-booking-action';

interface LessonActionButtonProps<Action> extends Omit<ButtonProps, 'onPress'> {
  action: Action;
  view: LessonView;
  /** Receives null when a call starts, and its error if it fails. */
  onErrorChange: (error: Error | null) => void;
}

function OneTapButton({
  action,
  view,
  onErrorChange,
  ...buttonProps
}: LessonActionButtonProps<Exclude<BookingAction, SheetAction>>): ReactNode {
  const mutation = useBookingAction(action, view.viewer, {
    onError: onErrorChange,
    onSuccess: ({ id, learner }) => {
      if (action === 'complete' && !learner.isDeleted) router.push(getRateSkillsHref(id));
    },
  });

  function sendAction(): void {
    onErrorChange(null);
    const { id, moveStartAt } = view.booking;
    // The time on screen is sent, so that a move that has since been replaced is not accepted.
    const moveInput = action === 'accept-move' ? { body: { startAt: moveStartAt } } : {};
    mutation.mutate({ params: { id }, ...moveInput });
  }

  return <Button {...buttonProps} loading={mutation.isPending} onPress={sendAction} />;
}

export function LessonActionButton({
  action,
  view,
  onErrorChange,
  ...appearance
}: LessonActionButtonProps<LessonAction>): ReactNode {
  const { openSheet } = useLessonActions();
  const buttonProps = { ...appearance, disabled: useIsOffline() };

  switch (action) {
    case 'find-instructor':
      return <Button {...appearance} onPress={openSearch} />;
    case 'book-again':
      return <Button {...buttonProps} onPress={() => router.push(getRebookingHref(view))} />;
    case 'rate':
      return (
        <Button {...buttonProps} onPress={() => router.push(getRateSkillsHref(view.booking.id))} />
      );
    case 'decline':
    case 'suggest':
    case 'move':
    case 'cancel':
    case 'no-show':
    case 'review':
      return <Button {...buttonProps} onPress={() => openSheet(action, view.booking)} />;
    default:
      return (
        <OneTapButton {...buttonProps} action={action} view={view} onErrorChange={onErrorChange} />
      );
  }
}
