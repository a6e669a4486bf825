import { getInitials } from '@kerbside/core';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { brandColors } from '@/theme/colors';

import { Text } from './Text';

interface AvatarProps {
  name: string;
  /** An absolute URL. The initials show until it loads, and remain if it fails. */
  uri?: string | null;
  size?: number;
}

function getBackgroundColor(name: string): string | undefined {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return brandColors.avatars[checksum % brandColors.avatars.length];
}

export function Avatar({ name, uri, size = 46 }: AvatarProps): ReactNode {
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.28,
          backgroundColor: getBackgroundColor(name),
        },
      ]}
    >
      <Text
        variant="heading"
        allowFontScaling={false}
        style={[styles.initials, { fontSize: Math.max(12, size * 0.37), lineHeight: size * 0.5 }]}
      >
        {getInitials(name)}
      </Text>
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          accessibilityLabel=""
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  initials: { color: brandColors.navy },
});
