import { expect } from 'vitest';
import { testPairContract } from './support/contract-test.ts';
import { bookLesson, getStartAt, requestLesson } from './support/scenario.ts';

const HOLIDAY = { startAt: getStartAt(2), endAt: getStartAt(5), note: 'Holiday' };

testPairContract(
  'the diary holds the lessons and requests of one week',
  async ({ learner, instructor }) => {
    await bookLesson(learner, instructor);
    await requestLesson(learner, instructor, { startAt: getStartAt(4) });
    await bookLesson(learner, instructor, { startAt: getStartAt(7) });

    expect((await instructor.api.callRoute('getDiary')).entries).toMatchObject([
      { status: 'accepted' },
      { status: 'requested' },
    ]);
  },
);

testPairContract('a request under a block cannot be accepted', async ({ learner, instructor }) => {
  const { id } = await requestLesson(learner, instructor);
  await instructor.api.callRoute('createBlock', { body: HOLIDAY });

  expect((await instructor.api.sendRequest('acceptBooking', { params: { id } })).body.message).toBe(
    'Slot no longer free',
  );
});

testPairContract("a block's clashes can be cancelled together", async ({ learner, instructor }) => {
  await bookLesson(learner, instructor);
  await requestLesson(learner, instructor, { startAt: getStartAt(4) });
  const { id, clashes } = await instructor.api.callRoute('createBlock', { body: HOLIDAY });

  await instructor.api.callRoute('cancelBlockClashes', {
    params: { id },
    body: { bookingIds: clashes.map((clash) => clash.id), reason: 'Away' },
  });

  expect((await learner.api.callRoute('listBookings')).items).toMatchObject([
    { status: 'declined' },
    { status: 'cancelled' },
  ]);
});

testPairContract('a block can be made weekly and skipped once', async ({ instructor: { api } }) => {
  const params = { id: (await api.callRoute('createBlock', { body: HOLIDAY })).id };
  await api.callRoute('updateBlock', { params, body: { ...HOLIDAY, repeatsWeekly: true } });

  await api.callRoute('skipBlockOccurrence', { params, body: { date: '2030-01-16' } });

  expect((await api.callRoute('getDiary', { query: { weekStart: '2030-01-14' } })).blocks).toEqual(
    [],
  );
  expect(
    (await api.callRoute('getDiary', { query: { weekStart: '2030-01-21' } })).blocks,
  ).toHaveLength(1);
});

testPairContract(
  'restoring a skipped week lists the lesson booked in it',
  async ({ learner, instructor }) => {
    const { api } = instructor;
    const { id } = await api.callRoute('createBlock', {
      body: { ...HOLIDAY, repeatsWeekly: true },
    });
    const occurrence = { params: { id }, body: { date: '2030-01-16' } };
    await api.callRoute('skipBlockOccurrence', occurrence);
    const lesson = await bookLesson(learner, instructor, { startAt: getStartAt(10) });

    const block = await api.callRoute('restoreBlockOccurrence', occurrence);

    expect(block).toMatchObject({
      skippedDates: [],
      clashes: [{ id: lesson.id, status: 'accepted' }],
    });
  },
);

testPairContract('a deleted block responds 404', async ({ instructor: { api } }) => {
  const params = { id: (await api.callRoute('createBlock', { body: HOLIDAY })).id };

  await api.callRoute('deleteBlock', { params });

  expect((await api.sendRequest('getBlock', { params })).status).toBe(404);
});
