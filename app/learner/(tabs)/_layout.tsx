import type { ReactNode } from 'react';

import { RoleTabs } from '@/navigation/RoleTabs';

export default function LearnerTabsLayout(): ReactNode {
  return <RoleTabs role="learner" />;
}
