import type { Role } from '@kerbside/core';
import type { ReactNode } from 'react';

import { getErrorMessage } from '@/api/api-error';
import { useIsOffline } from '@/api/reachability';
import { useApiMutation } from '@/api/use-api-mutation';
import { useUser } from '@/auth/session-context';
import { usePushPermission } from '@/realtime/use-push-permission';
import { UnconfirmedEmailNotice } from '@/screens/auth/UnconfirmedEmailNotice';
import { Button } from '@/ui/Button';
import type { IconName } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { Pill } from '@/ui/Pill';
import { RowGroup } from '@/ui/RowGroup';
import { Screen } from '@/ui/Screen';
import { SwitchRow } from '@/ui/SwitchRow';
import { useToast } from '@/ui/ToastProvider';

import { useGoBackToSettings } from './use-go-back-to-settings';

interface EmailSetting {
  field: 'bookingEmailsEnabled' | 'reminderEmailsEnabled';
  icon: IconName;
  label: string;
  descriptions: Record<Role, string>;
}

const EMAIL_SETTINGS: EmailSetting[] = [
  {
    field: 'bookingEmailsEnabled',
    icon: 'mail-outline',
    label: 'Lesson emails',
    descriptions: {
      learner: 'Answers, moves and cancellations',
      instructor: 'New requests, moves and cancellations',
    },
  },
  {
    field: 'reminderEmailsEnabled',
    icon: 'alarm-outline',
    label: 'Reminder emails',
    descriptions: {
      learner: 'Before free cancellation ends',
      instructor: 'Before a request expires',
    },
  },
];

export function NotificationsScreen(): ReactNode {
  const toast = useToast();
  const goBack = useGoBackToSettings();
  const isOffline = useIsOffline();
  const { permission, enablePush } = usePushPermission();
  const sendTest = useApiMutation('sendTestNotification', {
    onError: (error) => toast.showFailure(getErrorMessage(error)),
  });
  const isPushOff = permission === 'requestable' || permission === 'denied';

  return (
    <Screen
      title="Notifications"
      gap="xl"
      onBack={goBack}
      footer={
        <Button
          icon={sendTest.isSuccess ? 'checkmark' : 'paper-plane-outline'}
          label={sendTest.isSuccess ? 'Sent. Send another' : 'Send a test notification'}
          disabled={isOffline}
          loading={sendTest.isPending}
          onPress={() => sendTest.mutate({})}
        />
      }
    >
      <RowGroup title="While Kerbside is running">
        <ListRow
          icon={isPushOff ? 'notifications-off-outline' : 'notifications-outline'}
          tone={isPushOff ? 'warning' : 'success'}
          label="Phone notifications"
          description={
            isPushOff ? 'Tap to allow them on this phone' : 'The moment anything changes'
          }
          trailing={
            permission && (
              <Pill tone={isPushOff ? 'warning' : 'success'} label={isPushOff ? 'Off' : 'On'} />
            )
          }
          onPress={isPushOff ? enablePush : undefined}
        />
      </RowGroup>
      <RowGroup title="Even when it’s closed">
        {EMAIL_SETTINGS.map((setting) => (
          <EmailSwitch key={setting.field} {...setting} />
        ))}
      </RowGroup>
      <UnconfirmedEmailNotice message="These emails start once you confirm it." />
    </Screen>
  );
}

function EmailSwitch({ field, descriptions, ...rowProps }: EmailSetting): ReactNode {
  const user = useUser();
  const toast = useToast();
  const isOffline = useIsOffline();
  const updateMe = useApiMutation('updateMe', {
    onError: (error) => toast.showFailure(getErrorMessage(error)),
  });
  const pendingValue = updateMe.isPending ? updateMe.variables.body[field] : undefined;

  return (
    <SwitchRow
      {...rowProps}
      description={descriptions[user.role]}
      disabled={isOffline}
      value={pendingValue ?? user[field]}
      onChange={(isEnabled) => updateMe.mutate({ body: { [field]: isEnabled } })}
    />
  );
}
