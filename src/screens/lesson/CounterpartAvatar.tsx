import type { ReactNode } from 'react';

import { PhotoAvatar } from '@/components/PhotoAvatar';

import { getCounterpart, type LessonView } from './lesson-status';

export function CounterpartAvatar({ view: { booking, viewer } }: { view: LessonView }): ReactNode {
  const photoUrl = viewer === 'learner' ? booking.instructor.photoUrl : null;
  return <PhotoAvatar name={getCounterpart(booking, viewer).name} photoUrl={photoUrl} />;
}
