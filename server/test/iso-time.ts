import { getLondonInstant, parseTimeOfDay, toIso, type LondonDate } from '@kerbside/core';

/** Returns the ISO instant of the London `time` ('HH:mm') on `date`. */
export function toIsoTime(date: LondonDate, time: string): string {
  return toIso(getLondonInstant(date, parseTimeOfDay(time)));
}
