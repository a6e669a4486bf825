import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { stackOptions } from '@/navigation/stack-options';

export default function InstructorLayout(): ReactNode {
  return <Stack screenOptions={stackOptions} />;
}
