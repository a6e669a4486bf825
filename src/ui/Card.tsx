import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles } from '@/theme/create-styles';
import { DarkThemeScope } from '@/theme/ThemeProvider';
import { space, type Space } from '@/theme/tokens';

import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  gap?: Space;
  /** `navy` also gives its children the dark theme. */
  variant?: 'plain' | 'navy';
  padded?: boolean;
  /** Makes the whole card one button, which must then contain no other control. */
  onPress?: () => void;
}

export function Card({
  gap = 'md',
  variant = 'plain',
  padded = true,
  onPress,
  style,
  children,
  ...props
}: CardProps): ReactNode {
  const styles = useStyles();
  const cardStyle = [
    styles.base,
    styles[variant],
    padded && styles.padded,
    { gap: space[gap] },
    style,
  ];
  const content = variant === 'navy' ? <DarkThemeScope>{children}</DarkThemeScope> : children;

  return onPress ? (
    <Touchable {...props} onPress={() => onPress()} style={cardStyle}>
      {content}
    </Touchable>
  ) : (
    <View {...props} style={cardStyle}>
      {content}
    </View>
  );
}

const useStyles = createStyles(({ colors, layout, radius }) => ({
  base: { borderRadius: radius.card, borderWidth: 1, borderColor: colors.border },
  plain: { backgroundColor: colors.card },
  navy: { backgroundColor: colors.navyCard },
  padded: { padding: layout.cardPadding },
}));
