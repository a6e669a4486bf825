import {
  GEARBOX_LABELS,
  GEARBOXES,
  INSTRUCTOR_TYPE_DESCRIPTIONS,
  INSTRUCTOR_TYPES,
  LESSON_GEARBOXES,
} from '@kerbside/core';

export const OUTSIDE_AREA_LABEL = 'Outside usual area';
export const SHORT_GEARBOX_LABELS = { ...GEARBOX_LABELS, both: 'Both' };

/** The gearboxes that a learner can choose. */
export const GEARBOX_OPTIONS = LESSON_GEARBOXES.map((value) => ({
  value,
  label: GEARBOX_LABELS[value],
}));

export const OFFERED_GEARBOX_OPTIONS = GEARBOXES.map((value) => ({
  value,
  label: SHORT_GEARBOX_LABELS[value],
}));

export const TYPE_OPTIONS = INSTRUCTOR_TYPES.map((value) => ({
  value,
  label: value,
  description: INSTRUCTOR_TYPE_DESCRIPTIONS[value],
}));
