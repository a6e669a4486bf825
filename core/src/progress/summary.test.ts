import { describe, expect, test } from 'vitest';
import type { LessonSummary, ProgressEntry } from '../api/schemas/progress.ts';
import { listLessonReports } from './lesson-reports.ts';
import { SKILLS } from './skills.ts';
import {
  countUnaidedSkills,
  getDrivingTotals,
  getSkillLevels,
  listInstructorHistories,
  suggestSkillsToRate,
} from './summary.ts';

function createEntry(overrides: Partial<ProgressEntry>): ProgressEntry {
  return {
    id: 'entry',
    learnerId: 'learner',
    instructorId: 'priya',
    bookingId: null,
    skill: null,
    level: null,
    note: '',
    createdAt: '2027-01-20T12:00:00.000Z',
    ...overrides,
  };
}

function createLesson(date: string, overrides: Partial<LessonSummary> = {}): LessonSummary {
  return {
    id: date,
    instructorId: 'priya',
    instructorName: 'Priya Shah',
    status: 'completed',
    cancelledLate: false,
    startAt: `${date}T10:00:00.000Z`,
    durationMin: 90,
    ...overrides,
  };
}

describe('skill levels', () => {
  test('the latest rating stands, even when it is lower', () => {
    const entries = [
      createEntry({ skill: 'parking', level: 2 }),
      createEntry({ skill: 'parking', level: 4 }),
    ];
    expect(getSkillLevels(entries).get('parking')).toBe(2);
  });

  test('levels 4 and 5 count as unaided', () => {
    const entries = [
      createEntry({ skill: 'parking', level: 3 }),
      createEntry({ skill: 'mirrors', level: 4 }),
      createEntry({ skill: 'signals', level: 5 }),
    ];
    expect(countUnaidedSkills(getSkillLevels(entries))).toBe(2);
  });

  test('suggestions list skills that need help before unrated skills', () => {
    const entries = [
      createEntry({ skill: 'parking', level: 2 }),
      createEntry({ skill: 'legal_responsibilities', level: 4 }),
      createEntry({ skill: 'mirrors', level: 3 }),
    ];
    expect(suggestSkillsToRate(getSkillLevels(entries))).toEqual([
      'parking',
      'mirrors',
      'safety_checks',
      'cockpit_checks',
    ]);
  });

  test('a learner who does everything unaided still gets suggestions', () => {
    const entries = SKILLS.map(({ id }) => createEntry({ skill: id, level: 4 }));
    expect(suggestSkillsToRate(getSkillLevels(entries))).toHaveLength(4);
  });
});

describe('driving history', () => {
  const lessons = [
    createLesson('2027-01-25', { status: 'accepted' }),
    createLesson('2027-01-18'),
    createLesson('2027-01-11', { status: 'no_show' }),
    createLesson('2027-01-04', { instructorId: 'tom', instructorName: 'Tom Walsh' }),
    createLesson('2026-12-28', { durationMin: 60 }),
  ];

  test('totals count completed lessons only', () => {
    expect(getDrivingTotals(lessons)).toEqual({ lessonCount: 3, hoursDriven: 4 });
  });

  test('each instructor has separate totals and dates', () => {
    expect(listInstructorHistories(lessons)).toMatchObject([
      {
        instructorName: 'Priya Shah',
        lessonCount: 2,
        hoursDriven: 2.5,
        firstLessonAt: '2026-12-28T10:00:00.000Z',
        lastLessonAt: '2027-01-18T10:00:00.000Z',
      },
      { instructorName: 'Tom Walsh', lessonCount: 1, hoursDriven: 1.5 },
    ]);
  });
});

describe('listLessonReports', () => {
  const lessons = [createLesson('2027-01-18'), createLesson('2027-01-11')];

  test('orders reports by lesson start, not by entry time', () => {
    const entries = [
      createEntry({ bookingId: '2027-01-11', note: 'Written late' }),
      createEntry({ bookingId: '2027-01-18', note: 'Latest lesson' }),
    ];
    expect(listLessonReports({ entries, lessons }).map(({ notes }) => notes)).toEqual([
      ['Latest lesson'],
      ['Written late'],
    ]);
  });

  test('a corrected rating replaces the earlier one of that lesson', () => {
    const entries = [
      createEntry({ bookingId: '2027-01-18', skill: 'parking', level: 3 }),
      createEntry({ bookingId: '2027-01-18', skill: 'parking', level: 5 }),
    ];
    expect(listLessonReports({ entries, lessons })).toMatchObject([
      { ratings: [{ skill: { id: 'parking' }, level: 3 }] },
    ]);
  });

  test('entries without a lesson are grouped by day', () => {
    const entries = [
      createEntry({ note: 'Third' }),
      createEntry({ note: 'Second', createdAt: '2027-01-20T09:00:00.000Z' }),
      createEntry({ note: 'First', createdAt: '2027-01-19T09:00:00.000Z' }),
    ];
    expect(listLessonReports({ entries, lessons }).map(({ notes }) => notes)).toEqual([
      ['Second', 'Third'],
      ['First'],
    ]);
  });
});
