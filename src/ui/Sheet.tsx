import { useEffect, useEffectEvent, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { layout, motion, space } from '@/theme/tokens';

import { Button, type ButtonProps } from './Button';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { Notice } from './Notice';
import { Row } from './Row';
import { SheetModal } from './SheetModal';
import { Stack } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

const DISCARD_QUESTION = 'Discard your changes?';

interface SheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Called after the user dismisses the sheet. It must unmount the sheet. */
  onClose: () => void;
  /** Asks for confirmation before a dismissal. */
  isDirty?: boolean;
  action?: ButtonProps;
  /** Adds a button under `action` that dismisses the sheet. */
  cancelLabel?: string;
  /** A refusal or failure, pinned above `action`. */
  error?: string | null;
  /** Further pinned content above `action`. */
  footer?: ReactNode;
}

/** A bottom sheet that is open while mounted, so each opening starts with fresh form state. */
export function Sheet({
  title,
  subtitle,
  onClose,
  isDirty,
  action,
  cancelLabel,
  error,
  footer,
  children,
}: SheetProps): ReactNode {
  const [phase, setPhase] = useState<'open' | 'confirmingDiscard' | 'closing'>('open');
  const handleClosed = useEffectEvent(onClose);
  const hasFooter = Boolean(action || cancelLabel || error || footer);

  useEffect(() => {
    if (phase !== 'closing') return;
    const timer = setTimeout(() => handleClosed(), motion.fast);
    return () => clearTimeout(timer);
  }, [phase]);

  function requestClose(): void {
    if (phase === 'closing') return;
    Keyboard.dismiss();
    setPhase(isDirty ? 'confirmingDiscard' : 'closing');
  }

  return (
    <SheetModal label={title} isClosing={phase === 'closing'} onRequestClose={requestClose}>
      <Row gap="md" style={styles.header}>
        <Stack flex>
          <Text variant="heading" headingLevel={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="meta" tone="muted" maxFontSizeMultiplier={layout.headerMaxFontScale}>
              {subtitle}
            </Text>
          ) : null}
        </Stack>
        <IconButton icon="close" label="Close" onPress={requestClose} />
      </Row>
      <FormScrollView
        alwaysBounceVertical={false}
        style={styles.viewport}
        contentContainerStyle={[styles.body, hasFooter && styles.bodyAboveFooter]}
      >
        {children}
      </FormScrollView>
      {phase === 'confirmingDiscard' && (
        <DiscardPrompt onKeep={() => setPhase('open')} onDiscard={() => setPhase('closing')} />
      )}
      {phase !== 'confirmingDiscard' && hasFooter && (
        <View style={styles.footer}>
          {footer}
          {error ? <Notice tone="danger" message={error} /> : null}
          {action && <Button {...action} />}
          {cancelLabel ? (
            <Button variant="secondary" label={cancelLabel} onPress={requestClose} />
          ) : null}
        </View>
      )}
    </SheetModal>
  );
}

interface DiscardPromptProps {
  onKeep: () => void;
  onDiscard: () => void;
}

function DiscardPrompt({ onKeep, onDiscard }: DiscardPromptProps): ReactNode {
  useAnnouncement(DISCARD_QUESTION);
  return (
    <View role="alert" style={styles.footer}>
      <Notice tone="warning" title={DISCARD_QUESTION} message="They haven’t been saved." />
      <Row wrap>
        <Button flex variant="secondary" label="Keep editing" onPress={onKeep} />
        <Button flex variant="danger" label="Discard" onPress={onDiscard} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: layout.gutter, paddingTop: space.lg, paddingBottom: space.sm },
  viewport: { flexGrow: 0 },
  body: {
    gap: space.md,
    paddingHorizontal: layout.gutter,
    paddingTop: space.xs,
    paddingBottom: space.lg,
  },
  bodyAboveFooter: { paddingBottom: space.sm },
  footer: {
    gap: space.sm,
    paddingTop: space.sm,
    paddingHorizontal: layout.gutter,
    paddingBottom: space.lg,
  },
});
