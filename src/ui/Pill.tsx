import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { createStyles } from '@/theme/create-styles';
import { useTheme } from '@/theme/ThemeProvider';

import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  tabular?: boolean;
}

export function Pill({ label, tone = 'neutral', icon, tabular }: PillProps): ReactNode {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <View style={styles.container}>
      <Row gap="xs" style={[styles.pill, { backgroundColor: tones[tone].tint }]}>
        {icon && <Icon name={icon} size={12} tone={tone} />}
        <Text variant="pill" tone={tone} tabular={tabular}>
          {label}
        </Text>
      </Row>
    </View>
  );
}

const useStyles = createStyles(({ radius, space }) => ({
  // The pill keeps its content width in a column without overriding a row's alignment.
  container: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.card,
  },
}));
