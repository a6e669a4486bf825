import type { StyleProp, ViewStyle } from 'react-native';

import { createStyles } from '@/theme/create-styles';

interface InputState {
  isFocused?: boolean;
  isInvalid?: boolean;
}

/** The bordered box shared by text fields, picker fields and code digits. */
export function useInputFrameStyle({ isFocused, isInvalid }: InputState): StyleProp<ViewStyle> {
  const styles = useStyles();
  return [styles.frame, isFocused && styles.focused, isInvalid && styles.invalid];
}

const useStyles = createStyles(({ colors, layout, radius }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: layout.fieldHeight,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.field,
  },
  // An inset shadow thickens the border without moving the content.
  focused: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `inset 0 0 0 1px ${colors.danger}` },
}));
