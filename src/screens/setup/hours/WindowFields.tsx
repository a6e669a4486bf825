import type { TimeWindow } from '@kerbside/core';
import type { ReactNode } from 'react';

import { TimeField } from '@/components/TimeField';
import { Field } from '@/ui/Field';
import { Grid } from '@/ui/Grid';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';

import { formatWindow } from './hours-text';

interface WindowFieldsProps {
  window: TimeWindow;
  error?: string;
  onChange: (window: TimeWindow) => void;
  onRemove: () => void;
}

export function WindowFields({ window, error, onChange, onRemove }: WindowFieldsProps): ReactNode {
  return (
    <Field error={error}>
      <Row gap="xs" align="flex-end">
        <Stack flex>
          <Grid columns={2}>
            <TimeField
              label="From"
              value={window.start}
              onChange={(start) => onChange({ ...window, start })}
            />
            <TimeField
              label="Until"
              isEnd
              value={window.end}
              onChange={(end) => onChange({ ...window, end })}
            />
          </Grid>
        </Stack>
        <IconButton
          variant="plain"
          icon="trash-outline"
          label={`Remove ${formatWindow(window)}`}
          onPress={onRemove}
        />
      </Row>
    </Field>
  );
}
