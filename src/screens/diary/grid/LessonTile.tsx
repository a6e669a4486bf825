import {
  formatTime,
  getFirstName,
  getInitials,
  type Instant,
  type LessonOccurrence,
} from '@kerbside/core';
import type { ReactNode } from 'react';

import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';

import { getEntryAppearance, hasClash } from '../item-appearance';
import type { Frame } from './grid-metrics';
import { LessonSurface } from './LessonSurface';
import { estimateTextWidth, TileText } from './TileText';

interface LessonTileProps {
  lesson: LessonOccurrence;
  frame: Frame;
  now: Instant;
}

export function LessonTile({ lesson, frame, now }: LessonTileProps): ReactNode {
  const { learnerName, startAt, outcode } = lesson.entry;
  const appearance = getEntryAppearance(lesson, now);
  const { tone, icon } = appearance;
  const fitsFrame = (text: string): boolean => estimateTextWidth(text) <= frame.width;
  const name = [learnerName, getFirstName(learnerName)].find(fitsFrame) ?? getInitials(learnerName);
  const detail = `${formatTime(startAt)} ${outcode ?? ''}`;

  return (
    <LessonSurface appearance={appearance}>
      <TileText variant="pill" tone={tone}>
        {name}
      </TileText>
      <Row gap="xs">
        {hasClash(lesson, now) ? (
          <Icon name="warning" size={12} tone="danger" />
        ) : (
          icon && <Icon name={icon} size={12} tone={tone} />
        )}
        {fitsFrame(detail) ? (
          <TileText variant="caption" tone={tone}>
            {detail}
          </TileText>
        ) : null}
      </Row>
    </LessonSurface>
  );
}
