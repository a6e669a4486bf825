import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles } from '@/theme/create-styles';

/** A recessed 16:9 area for an illustration or a photo. */
export function PictureFrame(props: Omit<ViewProps, 'style'>): ReactNode {
  const styles = useStyles();
  return <View {...props} style={styles.frame} />;
}

const useStyles = createStyles(({ colors, radius }) => ({
  frame: {
    width: '100%',
    aspectRatio: 16 / 9,
    overflow: 'hidden',
    borderRadius: radius.field,
    backgroundColor: colors.recessed,
  },
}));
