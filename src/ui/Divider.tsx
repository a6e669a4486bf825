import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme/create-styles';

export function Divider(): ReactNode {
  const styles = useStyles();
  return <View style={styles.line} />;
}

const useStyles = createStyles(({ colors }) => ({
  line: { alignSelf: 'stretch', height: 1, backgroundColor: colors.border },
}));
