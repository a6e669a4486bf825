import { formatDate, type InstructorProfile, type VerificationIssue } from '@kerbside/core';
import { router } from 'expo-router';
import type { ComponentProps } from 'react';

import type { Notice } from '@/ui/Notice';

import { openSetupPage } from './setup-navigation';

const RENEW_ACTION = {
  label: 'Add your new badge',
  onPress: () => openSetupPage('documents', 'dashboard'),
};
const CORRECT_ACTION = {
  label: 'Correct and resubmit',
  onPress: () => openSetupPage('preview', 'dashboard'),
};

export function getVerificationNotice(
  issue: Exclude<VerificationIssue, 'incomplete'>,
  { rejectReason, approvedBadgeExpiry }: InstructorProfile,
): ComponentProps<typeof Notice> {
  const reason = rejectReason
    ? `Reason: ${rejectReason}`
    : 'Check that your details match your badge.';
  switch (issue) {
    case 'pending_review':
      return {
        icon: 'hourglass-outline',
        title: 'We’re checking your badge',
        message: 'We’ll tell you as soon as it’s verified. Until then, learners can’t find you.',
        action: {
          label: 'Preview your profile',
          onPress: () => openSetupPage('preview', 'dashboard'),
        },
      };
    case 'rejected':
      return {
        tone: 'danger',
        title: 'We couldn’t verify your badge',
        message: reason,
        action: CORRECT_ACTION,
      };
    case 'expired':
      return {
        tone: 'danger',
        title: 'Your badge has expired',
        message: 'You’re hidden from search until we’ve verified your new one.',
        action: RENEW_ACTION,
      };
    case 'no_hours':
      return {
        tone: 'warning',
        icon: 'eye-off-outline',
        title: 'Learners can’t find you',
        message: 'Your badge is verified, but you have no weekly hours.',
        action: { label: 'Add weekly hours', onPress: () => router.push('/instructor/hours') },
      };
    case 'badge_expiring':
      return {
        tone: 'warning',
        icon: 'calendar-outline',
        title: `Your badge expires ${approvedBadgeExpiry ? `on ${formatDate(approvedBadgeExpiry, 'dayFullMonth')}` : 'soon'}`,
        message:
          'Learners can’t book you after that date. You stay in search while we check the new one.',
        action: RENEW_ACTION,
      };
    case 'unsubmitted_changes':
      return {
        tone: 'warning',
        icon: 'create-outline',
        title: 'You have changes to submit',
        message: 'A change to your name or badge counts only once we’ve checked it.',
        action: { label: 'Check and submit', onPress: () => openSetupPage('preview', 'dashboard') },
      };
    case 'renewal_pending':
      return {
        icon: 'hourglass-outline',
        title: 'We’re checking your new details',
        message: 'Your verified name and badge stay in place meanwhile.',
      };
    case 'renewal_rejected':
      return {
        tone: 'warning',
        title: 'We couldn’t verify your new details',
        message: `Your verified name and badge stay in place. ${reason}`,
        action: CORRECT_ACTION,
      };
  }
}
