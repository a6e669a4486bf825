import type { ReactNode } from 'react';

import { RoleTabs } from '@/navigation/RoleTabs';

export default function InstructorTabsLayout(): ReactNode {
  return <RoleTabs role="instructor" />;
}
