import type { InstructorType } from '@kerbside/core';
import { Image } from 'expo-image';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useApi } from '@/api/api-context';
import { PictureFrame } from '@/screens/setup/PictureFrame';
import { Card } from '@/ui/Card';
import { Field } from '@/ui/Field';
import { IconLine } from '@/ui/IconLine';
import { Stack } from '@/ui/Stack';

import { BadgeIllustration } from './BadgeIllustration';
import { PhotoControls } from './PhotoControls';
import type { PhotoInput } from './use-photo-input';

const PHOTO_TIPS = [
  'All four corners in the picture',
  'Every word easy to read',
  'Out of its holder, with no glare',
];

interface BadgePhotoFieldProps {
  type: InstructorType | null;
  imageUrl: string | null;
  error?: string;
  input: PhotoInput;
}

export function BadgePhotoField({ type, imageUrl, error, input }: BadgePhotoFieldProps): ReactNode {
  const api = useApi();
  // A stable source stops the image from being fetched again on each keystroke in the form.
  const uploadedSource = useMemo(
    () => imageUrl && { uri: api.getUrl(imageUrl), headers: api.getAuthHeaders() },
    [api, imageUrl],
  );
  const source = input.pendingUri ?? uploadedSource;
  return (
    <Field label="Badge photo" hint="Our reviewers see this. Learners never do." error={error}>
      <Card role="group" aria-label="Badge photo">
        <PictureFrame aria-hidden={!source}>
          {source ? (
            <Image
              source={source}
              accessibilityLabel="Your badge"
              cachePolicy="memory"
              contentFit="contain"
              style={StyleSheet.absoluteFill}
            />
          ) : (
            <BadgeIllustration type={type} />
          )}
        </PictureFrame>
        <Stack gap="xs">
          {PHOTO_TIPS.map((tip) => (
            <IconLine key={tip} icon="checkmark">
              {tip}
            </IconLine>
          ))}
        </Stack>
        <PhotoControls input={input} />
      </Card>
    </Field>
  );
}
