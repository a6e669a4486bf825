import type { ReactNode } from 'react';

import { Card } from '@/ui/Card';
import { SettingsRow, type SettingsRowProps } from '@/ui/SettingsRow';

export function EmptySectionCard(props: SettingsRowProps): ReactNode {
  return (
    <Card padded={false}>
      <SettingsRow {...props} />
    </Card>
  );
}
