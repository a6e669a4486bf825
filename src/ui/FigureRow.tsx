import type { ReactNode } from 'react';

import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

interface FigureRowProps {
  figures: readonly { label: string; value: string }[];
}

/** Large figures in equal columns, each above its label. */
export function FigureRow({ figures }: FigureRowProps): ReactNode {
  return (
    <Row align="flex-start">
      {figures.map(({ label, value }) => (
        <Stack key={label} accessible flex align="center">
          <Text variant="title">{value}</Text>
          <Text variant="meta" tone="muted" align="center">
            {label}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}
