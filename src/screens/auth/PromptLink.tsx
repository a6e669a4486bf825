import type { ReactNode } from 'react';

import { Button } from '@/ui/Button';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

interface PromptLinkProps {
  prompt: string;
  label: string;
  onPress: () => void;
}

export function PromptLink({ prompt, ...buttonProps }: PromptLinkProps): ReactNode {
  return (
    <Row gap="xs" justify="center" wrap>
      <Text variant="detail" tone="muted">
        {prompt}
      </Text>
      <Button {...buttonProps} variant="text" size="small" />
    </Row>
  );
}
