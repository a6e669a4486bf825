import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useUser } from '@/auth/session-context';
import { stackOptions } from '@/navigation/stack-options';

export default function LearnerLayout(): ReactNode {
  const isOnboarded = useUser().name !== null;
  return (
    <Stack screenOptions={stackOptions}>
      <Stack.Protected guard={!isOnboarded}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
      <Stack.Protected guard={isOnboarded}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="instructors/[id]/index" />
        <Stack.Screen name="instructors/[id]/reviews" />
        <Stack.Screen name="book/[instructorId]" />
        <Stack.Screen name="places" />
      </Stack.Protected>
    </Stack>
  );
}
