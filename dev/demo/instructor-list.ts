import { readFileSync } from 'node:fs';
import { createRules, type Gearbox } from '@kerbside/core';
import { parse } from 'csv-parse/sync';

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

export const WEEKLY_HOURS = {
  everyDay: [
    ...createRules(MONDAY_TO_FRIDAY, { start: '08:00', end: '21:00' }),
    ...createRules([6], { start: '08:00', end: '16:00' }),
    ...createRules([0], { start: '09:00', end: '13:00' }),
  ],
  fullTime: [
    ...createRules(MONDAY_TO_FRIDAY, { start: '08:30', end: '18:30' }),
    ...createRules([6], { start: '09:00', end: '14:00' }),
  ],
  schoolHours: createRules(MONDAY_TO_FRIDAY, { start: '09:30', end: '14:30' }),
  split: [
    ...createRules([1, 2, 3, 4], { start: '07:00', end: '11:00' }),
    ...createRules([1, 2, 3, 4], { start: '15:30', end: '20:00' }),
    ...createRules([6], { start: '08:00', end: '13:00' }),
  ],
  evenings: [
    ...createRules([1, 2, 3, 4], { start: '17:00', end: '21:00' }),
    ...createRules([6, 0], { start: '10:00', end: '16:00' }),
  ],
  weekends: createRules([5, 6, 0], { start: '09:00', end: '18:00' }),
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
