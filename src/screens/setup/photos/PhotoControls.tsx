import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { layout } from '@/theme/tokens';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { ProgressBar } from '@/ui/ProgressBar';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import type { PhotoInput } from './use-photo-input';

export function PhotoControls({ input }: { input: PhotoInput }): ReactNode {
  const { selectPhoto, progress, errorMessage, retryUpload } = input;
  if (input.isUploading) {
    return (
      <Stack gap="sm" justify="center" style={styles.progress}>
        <Text variant="metaStrong" tabular>
          Uploading · {Math.round(progress * 100)}%
        </Text>
        <ProgressBar
          label="Uploading photo"
          max={1}
          segments={[{ value: progress, color: 'accent' }]}
        />
      </Stack>
    );
  }
  return (
    <>
      {errorMessage ? (
        <Notice
          tone="danger"
          title="Photo not added"
          message={errorMessage}
          action={retryUpload ? { label: 'Retry upload', onPress: retryUpload } : undefined}
        />
      ) : null}
      <Row wrap>
        <Button
          flex
          variant="secondary"
          size="small"
          icon="camera-outline"
          label="Camera"
          onPress={() => selectPhoto('camera')}
        />
        <Button
          flex
          variant="secondary"
          size="small"
          icon="images-outline"
          label="Library"
          aria-label="Photo library"
          onPress={() => selectPhoto('library')}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ progress: { minHeight: layout.touchTarget } });
