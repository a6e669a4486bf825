import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { typography } from '@/theme/typography';
import { Text } from '@/ui/Text';

import { HOUR_AXIS_WIDTH, listVisibleHours, type GridMetrics } from './grid-metrics';

export function HourAxis({ metrics }: { metrics: GridMetrics }): ReactNode {
  return (
    <View aria-hidden style={styles.axis}>
      {listVisibleHours(metrics.visibleSpan).map((hour) => (
        <Text
          key={hour}
          variant="caption"
          tone="muted"
          align="center"
          tabular
          allowFontScaling={false}
          style={{ height: metrics.hourHeight }}
        >
          {String(hour).padStart(2, '0')}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { width: HOUR_AXIS_WIDTH, marginTop: -typography.caption.lineHeight / 2 },
});
