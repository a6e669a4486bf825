import { DAY_MS, SKILLS } from '@kerbside/core';
import { expect } from 'vitest';
import { testPairContract } from './support/contract-test.ts';
import { bookLesson, getStartAt, requestLesson } from './support/scenario.ts';

const NEW_PACKAGE = { packageHours: 5, expectedPricePence: 19_000 } as const;

testPairContract(
  'a package with half an hour left refuses an hour',
  async ({ learner, instructor }) => {
    const { packageId } = await bookLesson(learner, instructor, {
      ...NEW_PACKAGE,
      durationMin: 90,
    });
    const requestFromPackage = (dayOffset: number, durationMin: 60 | 90) =>
      requestLesson(learner, instructor, {
        packageId: packageId!,
        expectedPricePence: 0,
        startAt: getStartAt(dayOffset),
        durationMin,
      });
    await requestFromPackage(4, 90);
    await requestFromPackage(5, 90);

    await expect(requestFromPackage(6, 60)).rejects.toThrow('Not enough package hours');
    expect((await learner.api.callRoute('listPackages')).items).toMatchObject([{ hoursUsed: 4.5 }]);
  },
);

testPairContract(
  'a package closes only once it has no live lessons',
  async ({ learner, instructor }) => {
    const { id, packageId } = await bookLesson(learner, instructor, NEW_PACKAGE);
    const closePackage = () =>
      learner.api.sendRequest('closePackage', { params: { id: packageId } });
    expect((await closePackage()).status).toBe(409);

    await learner.api.callRoute('cancelBooking', { params: { id }, body: {} });

    expect((await closePackage()).body).toMatchObject({ status: 'cancelled', hoursUsed: 0 });
  },
);

testPairContract(
  'a no-show can be corrected to completed',
  async ({ learner, instructor, clock }) => {
    const params = { id: (await bookLesson(learner, instructor)).id };
    clock.advanceTime(4 * DAY_MS);
    await instructor.api.callRoute('markNoShow', { params });

    expect(await instructor.api.callRoute('completeBooking', { params })).toMatchObject({
      status: 'completed',
    });
  },
);

testPairContract('a completed lesson takes one review', async ({ learner, instructor, clock }) => {
  const params = { id: (await bookLesson(learner, instructor)).id };
  clock.advanceTime(4 * DAY_MS);
  await instructor.api.callRoute('completeBooking', { params });
  await learner.api.callRoute('createReview', {
    params,
    body: { stars: 4, text: 'Calm and clear' },
  });

  const response = await learner.api.sendRequest('createReview', { params, body: { stars: 1 } });

  expect(response.body.code).toBe('already_reviewed');
  expect(
    await learner.api.callRoute('getInstructor', { params: { id: instructor.id } }),
  ).toMatchObject({
    ratingAvg: 4,
    reviewCount: 1,
  });
});

testPairContract('a reported review stays listed', async ({ learner, instructor, clock }) => {
  const params = { id: (await bookLesson(learner, instructor)).id };
  clock.advanceTime(4 * DAY_MS);
  await instructor.api.callRoute('completeBooking', { params });
  const review = await learner.api.callRoute('createReview', { params, body: { stars: 1 } });

  await instructor.api.callRoute('reportReview', {
    params: { id: review.id },
    body: { reason: 'Unfair' },
  });

  const { items } = await learner.api.callRoute('listReviews', {
    params: { id: instructor.id },
    query: {},
  });
  expect(items).toEqual([review]);
});

testPairContract(
  'a student has hours driven, a balance and a next lesson',
  async ({ learner, instructor, clock }) => {
    const { id } = await bookLesson(learner, instructor, NEW_PACKAGE);
    await bookLesson(learner, instructor, { startAt: getStartAt(10) });
    clock.advanceTime(4 * DAY_MS);
    await instructor.api.callRoute('completeBooking', { params: { id } });

    expect(
      (await instructor.api.callRoute('listStudents', { query: { q: 'maya' } })).items,
    ).toMatchObject([{ hoursDriven: 1, packageHoursLeft: 4, nextLessonAt: getStartAt(10) }]);
  },
);

testPairContract('both parties see recorded progress', async ({ learner, instructor }) => {
  const { id: bookingId } = await bookLesson(learner, instructor);
  const params = { id: learner.id };
  const ratings = [{ skill: SKILLS[0]!.id, level: 2 as const }];

  await instructor.api.callRoute('recordProgress', {
    params,
    body: { bookingId, ratings, note: 'A good start' },
  });

  const progress = await learner.api.callRoute('getProgress');
  expect(progress.entries).toMatchObject([{ note: 'A good start' }, { level: 2 }]);
  expect(await instructor.api.callRoute('getStudent', { params })).toMatchObject(progress);
});
