import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useSession, useUser } from '@/auth/session-context';
import { ConfirmEmailSheet } from '@/screens/auth/ConfirmEmailSheet';
import { useAppearance } from '@/theme/ThemeProvider';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { Screen } from '@/ui/Screen';

import { APPEARANCE_OPTIONS, AppearanceSheet } from './AppearanceSheet';
import { InstructorSettings } from './InstructorSettings';
import { LearnerSettings } from './LearnerSettings';

export function SettingsScreen(): ReactNode {
  const user = useUser();
  const { signOut } = useSession();
  const { appearance } = useAppearance();
  const [sheet, setSheet] = useState<'email' | 'appearance' | 'signOut' | null>(null);
  const closeSheet = (): void => setSheet(null);

  return (
    <Screen title="Settings" gap="xl">
      {user.role === 'learner' ? <LearnerSettings /> : <InstructorSettings />}

      <RowGroup title="App">
        <ListRow
          icon="notifications-outline"
          tone="info"
          label="Notifications"
          onPress={() => router.push('/settings/notifications')}
        />
        <ListRow
          icon="contrast-outline"
          tone="info"
          label="Appearance"
          value={APPEARANCE_OPTIONS.find((option) => option.value === appearance)?.label}
          onPress={() => setSheet('appearance')}
        />
        <ListRow
          icon="shield-checkmark-outline"
          tone="info"
          label="About and privacy"
          onPress={() => router.push('/about')}
        />
      </RowGroup>

      <RowGroup title="Account">
        {user.emailConfirmed ? (
          <ListRow icon="mail-outline" label="Email" value="Confirmed" />
        ) : (
          <ListRow
            icon="mail-unread-outline"
            tone="warning"
            label="Confirm your email"
            description="Until you do, we can’t email you about lessons."
            onPress={() => setSheet('email')}
          />
        )}
        <ListRow
          icon="key-outline"
          label={user.hasPassword ? 'Change password' : 'Set a password'}
          onPress={() => router.push('/settings/password')}
        />
        <ListRow icon="log-out-outline" label="Sign out" onPress={() => setSheet('signOut')} />
        <ListRow
          icon="trash-outline"
          tone="danger"
          label="Delete account"
          onPress={() => router.push('/settings/delete-account')}
        />
      </RowGroup>

      {sheet === 'email' && <ConfirmEmailSheet onClose={closeSheet} />}
      {sheet === 'appearance' && <AppearanceSheet onClose={closeSheet} />}
      {sheet === 'signOut' && (
        <ConfirmSheet
          title="Sign out?"
          message="Your lessons stay booked. This phone stops showing them, and stops getting notifications."
          confirmLabel="Sign out"
          cancelLabel="Stay signed in"
          onConfirm={signOut}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
