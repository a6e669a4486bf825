import { readFileSync } from 'node:fs';
import type { AvailabilityRule, Gearbox } from '@kerbside/core';
import { parse } from 'csv-parse/sync';

function createRules(weekdays: number[], start: string, end: string): AvailabilityRule[] {
  return weekdays.map((weekday) => ({ weekday, start, end }));
}

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

export const WEEKLY_HOURS = {
  everyDay: [
    ...createRules(MONDAY_TO_FRIDAY, '08:00', '21:00'),
    ...createRules([6], '08:00', '16:00'),
    ...createRules([0], '09:00', '13:00'),
  ],
  fullTime: [
    ...createRules(MONDAY_TO_FRIDAY, '08:30', '18:30'),
    ...createRules([6], '09:00', '14:00'),
  ],
  schoolHours: createRules(MONDAY_TO_FRIDAY, '09:30', '14:30'),
  split: [
    ...createRules([1, 2, 3, 4], '07:00', '11:00'),
    ...createRules([1, 2, 3, 4], '15:30', '20:00'),
    ...createRules([6], '08:00', '13:00'),
  ],
  evenings: [
    ...createRules([1, 2, 3, 4], '17:00', '21:00'),
    ...createRules([6, 0], '10:00', '16:00'),
  ],
  weekends: createRules([5, 6, 0], '09:00', '18:00'),
};

export interface InstructorDetails {
  name: string;
  postcode: string;
  gearbox: Gearbox;
  car: string;
  poundsPerHour: number;
  radiusKm: number;
  hours: keyof typeof WEEKLY_HOURS;
  reviewCount: number;
  /** The mean that the generated reviews approximate. */
  rating: number;
  /** Empty for an ADI. */
  sponsorSchool: string;
  bio: string;
}

/** Reads instructors.csv. The people are fictional; the postcodes are real. */
export function readInstructorList(): InstructorDetails[] {
  const csv = readFileSync(new URL('instructors.csv', import.meta.url));
  return parse<InstructorDetails>(csv, { columns: true, cast: true });
}
