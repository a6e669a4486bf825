import type { ReactNode } from 'react';

import { useApi } from '@/api/api-context';
import { Avatar } from '@/ui/Avatar';

interface PhotoAvatarProps {
  name: string;
  /** A path on the API server, as records carry it. */
  photoUrl: string | null | undefined;
  size?: number;
}

export function PhotoAvatar({ photoUrl, ...avatarProps }: PhotoAvatarProps): ReactNode {
  const api = useApi();
  return <Avatar {...avatarProps} uri={photoUrl && api.getUrl(photoUrl)} />;
}
