import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ConfirmEmailSheet } from '@/screens/auth/ConfirmEmailSheet';
import type { ButtonProps } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

import { REQUESTS_HREF } from './booking-href';
import type { BookingProblem } from './booking-problem';
import { SINGLE_LESSON } from './payment';
import type { BookingChoices } from './use-booking-draft';

interface ProblemNoticeProps {
  problem: BookingProblem;
  onChange: (changes: Partial<BookingChoices>) => void;
  onSubmit: () => void;
}

export function ProblemNotice({ problem, onChange, onSubmit }: ProblemNoticeProps): ReactNode {
  const [isConfirmingEmail, setIsConfirmingEmail] = useState(false);
  const actionsByCode: Partial<Record<BookingProblem['code'], ButtonProps>> = {
    package_hours: {
      label: 'Pay for a single lesson',
      onPress: () => onChange({ payment: SINGLE_LESSON }),
    },
    email_unconfirmed: { label: 'Confirm email', onPress: () => setIsConfirmingEmail(true) },
    request_limit: { label: 'See my requests', onPress: () => router.dismissTo(REQUESTS_HREF) },
  };

  return (
    <>
      <Notice
        tone="danger"
        title={problem.title}
        message={problem.message}
        action={actionsByCode[problem.code]}
      />
      {isConfirmingEmail && (
        <ConfirmEmailSheet onConfirmed={onSubmit} onClose={() => setIsConfirmingEmail(false)} />
      )}
    </>
  );
}
