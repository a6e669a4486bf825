import type { Role } from '@kerbside/core';

import type { IconName } from '@/ui/Icon';

export interface Tab {
  /** The route's file name in app/<role>/(tabs). */
  name: string;
  label: string;
  icon: IconName;
  /** Whether the tab shows how many bookings wait for this person's answer. */
  hasWaitingCount?: boolean;
}

export const tabsByRole: Record<Role, Tab[]> = {
  learner: [
    { name: 'search', label: 'Search', icon: 'search-outline' },
    { name: 'lessons', label: 'Lessons', icon: 'calendar-outline', hasWaitingCount: true },
    { name: 'progress', label: 'Progress', icon: 'trending-up-outline' },
    { name: 'settings', label: 'Settings', icon: 'settings-outline' },
  ],
  instructor: [
    { name: 'dashboard', label: 'Dashboard', icon: 'speedometer-outline', hasWaitingCount: true },
    { name: 'diary', label: 'Diary', icon: 'calendar-outline' },
    { name: 'students', label: 'Students', icon: 'people-outline' },
    { name: 'settings', label: 'Settings', icon: 'settings-outline' },
  ],
};
