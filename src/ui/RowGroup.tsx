import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';

import { Card } from './Card';
import { Divider } from './Divider';
import { Stack } from './Stack';
import { Text } from './Text';

/** A card of rows separated by dividers, under an optional heading. */
export function RowGroup({ title, children }: PropsWithChildren<{ title?: string }>): ReactNode {
  return (
    <Stack gap="sm">
      {title ? (
        <Text variant="overline" tone="muted" headingLevel={2}>
          {title}
        </Text>
      ) : null}
      <Card padded={false} gap="none">
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <Divider />}
              {row}
            </Fragment>
          ))}
      </Card>
    </Stack>
  );
}
