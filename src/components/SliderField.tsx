import type { ReactNode } from 'react';

import { useDevice } from '@/device/device-context';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

interface SliderFieldProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
}

export function SliderField({
  formatValue,
  step = 1,
  ...sliderProps
}: SliderFieldProps): ReactNode {
  const { Slider } = useDevice();
  const { label, value, min, max } = sliderProps;
  return (
    <Stack>
      <Row wrap justify="space-between">
        <Text variant="metaStrong">{label}</Text>
        <Text variant="heading" tabular>
          {formatValue(value)}
        </Text>
      </Row>
      <Slider {...sliderProps} step={step} valueText={formatValue(value)} />
      <Row aria-hidden justify="space-between">
        <Text variant="caption" tone="muted">
          {formatValue(min)}
        </Text>
        <Text variant="caption" tone="muted">
          {formatValue(max)}
        </Text>
      </Row>
    </Stack>
  );
}
