import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { layout, space } from '@/theme/tokens';

import { IconButton } from './IconButton';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { useWindowClass } from './use-window-class';

export interface TitleBarProps {
  title?: string;
  subtitle?: string;
  onBack?: () => void;
  actions?: ReactNode;
}

export function TitleBar({ title, subtitle, onBack, actions }: TitleBarProps): ReactNode {
  const { isCompact } = useWindowClass();
  if (!title && !onBack && !actions) return null;
  const hasSmallTitle = Boolean(onBack || (isCompact && actions));

  return (
    <Row gap="md" style={styles.header}>
      {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
      <Stack flex>
        {title ? (
          <Text variant={hasSmallTitle ? 'price' : 'title'} headingLevel={1} numberOfLines={2}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text
            variant="meta"
            tone="muted"
            maxFontSizeMultiplier={layout.headerMaxFontScale}
            numberOfLines={2}
          >
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {actions ? <Row>{actions}</Row> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: layout.touchTarget + 2 * space.sm, paddingVertical: space.sm },
});
