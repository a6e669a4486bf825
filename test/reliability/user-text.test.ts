import escapeHtml from 'escape-html';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createSmtpMailSender } from '../../server/src/mail/smtp-mail-sender.ts';
import { callAction, createBookingScenario } from '../../server/test/booking-scenario.ts';
import { startSmtpInbox } from '../../server/test/smtp-inbox.ts';
import { useTestServer } from '../../server/test/use-test-server.ts';

const inbox = await startSmtpInbox();
afterAll(inbox.close);
const server = useTestServer({
  mailSender: createSmtpMailSender({ smtpUrl: inbox.url, mailFrom: 'lessons@kerbside.example' }),
});

const TEXTS = [
  "Niamh O'Neill",
  'Siân Ŵyn',
  '李',
  '👩🏽‍🦱🚗'.repeat(8),
  '<img src=x onerror="alert(1)"> &amp;',
  "Robert'); DROP TABLE bookings; --",
  '$1 $& ${name} %s {"a":[1]}',
  'A\\nB; C, D\\',
  'Al\r\nBcc: other@example.com',
  'Al\nEND:VEVENT\nBEGIN:VEVENT',
  'Al\rLOCATION:elsewhere',
  '=?UTF-8?B?QWRtaW4=?=',
];

/** Uses `text` as the learner's name, address, note and reason, through a booked and cancelled lesson. */
async function runLesson(text: string) {
  const { learner, instructor, bookLesson } = await createBookingScenario(server);
  await learner.api.callRoute('updateMe', { body: { name: text } });
  await callAction(learner, 'updatePlace', { id: learner.placeId }, { address: text });
  const booking = await callAction(learner, 'cancelBooking', await bookLesson({ note: text }), {
    reason: text,
  });
  await server.drainJobs();
  const [request, confirmation, cancellation] = inbox.listMessagesTo(instructor.email);
  return {
    instructor,
    booking,
    request: request!,
    confirmation: confirmation!,
    cancellation: cancellation!,
  };
}

/** Unfolds an iCalendar file (RFC 5545, section 3.1), and splits it at any kind of line break. */
function listCalendarLines({ confirmation }: Lesson): string[] {
  return String(confirmation.attachments[0]?.content)
    .replace(/\r?\n[ \t]/g, '')
    .split(/\r\n|\r|\n/);
}

const unescapeCalendarText = (text: string) =>
  text.replace(/\\(.)/g, (_, character) => (character === 'n' ? '\n' : character));
const listPropertyNames = (lesson: Lesson) =>
  listCalendarLines(lesson).map((line) => line.split(/[:;]/)[0]);
const normaliseLineBreaks = (text: string) => text.replace(/\r\n?/g, '\n');

type Lesson = Awaited<ReturnType<typeof runLesson>>;

let plainLesson: Lesson;
beforeAll(async () => {
  plainLesson = await runLesson('Maya');
});

describe.for(TEXTS)('%j', (text) => {
  let lesson: Lesson;
  beforeAll(async () => {
    lesson = await runLesson(text);
  });

  test('returns unchanged from the API', async () => {
    const { items: students } = await lesson.instructor.api.callRoute('listStudents');

    expect(students).toMatchObject([{ name: text }]);
    expect(lesson.booking).toMatchObject({
      learner: { name: text },
      pickup: { address: text },
      note: text,
      cancelReason: text,
    });
  });

  test('stays inside the subject', () => {
    expect(lesson.request.subject).toBe(`New request from ${text.replace(/[\r\n]+/g, ' ')}`);
    expect([...lesson.request.headers.keys()]).toEqual([...plainLesson.request.headers.keys()]);
    expect(lesson.request.recipients).toEqual([lesson.instructor.email]);
  });

  test('stays text in both parts of an email', () => {
    const expectedText = normaliseLineBreaks(`Reason: ${text}`);

    expect(normaliseLineBreaks(String(lesson.cancellation.text))).toContain(expectedText);
    expect(normaliseLineBreaks(String(lesson.cancellation.html))).toContain(
      escapeHtml(expectedText),
    );
  });

  test('stays inside the summary of the calendar entry', () => {
    expect(listPropertyNames(lesson)).toEqual(listPropertyNames(plainLesson));
    expect(listCalendarLines(lesson).map(unescapeCalendarText)).toContain(
      `SUMMARY:Driving lesson with ${normaliseLineBreaks(text)}`,
    );
  });
});
