import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { ENTRY_APPEARANCES } from '@/screens/diary/item-appearance';
import { createStyles } from '@/theme/create-styles';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

import { Hatching } from './Hatching';
import { LessonSurface } from './LessonSurface';

const SWATCH_SIZE = 16;

function LegendEntry({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="xs">
      <View style={styles.swatch}>{children}</View>
      <Text variant="caption" tone="muted" allowFontScaling={false}>
        {label}
      </Text>
    </Row>
  );
}

export function GridLegend(): ReactNode {
  const styles = useStyles();
  return (
    <Row aria-hidden gap="md" justify="center" style={styles.legend}>
      <LegendEntry label="Lesson">
        <LessonSurface appearance={ENTRY_APPEARANCES.confirmed} />
      </LegendEntry>
      <LegendEntry label="Waiting">
        <LessonSurface appearance={ENTRY_APPEARANCES.requested} />
      </LegendEntry>
      <LegendEntry label="Blocked">
        <Hatching width={SWATCH_SIZE} height={SWATCH_SIZE} />
      </LegendEntry>
      <LegendEntry label="Off">
        <View style={styles.offHours} />
      </LegendEntry>
    </Row>
  );
}

const useStyles = createStyles(({ colors, space }) => ({
  legend: { paddingVertical: space.sm },
  swatch: { width: SWATCH_SIZE, height: SWATCH_SIZE, overflow: 'hidden', borderRadius: space.xs },
  offHours: { flex: 1, backgroundColor: colors.recessed },
}));
