import type { ReactNode } from 'react';

import { Card } from '@/ui/Card';
import { ListRow, type ListRowProps } from '@/ui/ListRow';

export function EmptySectionCard(props: ListRowProps): ReactNode {
  return (
    <Card padded={false}>
      <ListRow {...props} />
    </Card>
  );
}
