import type { RouteInput } from '@kerbside/core';
import type { TestUser } from './factories.ts';
import type { TestServer } from './test-server.ts';

type Instructor = Pick<TestUser, 'id' | 'email' | 'api'>;

/** The reviewer's console and the learner's view, for tests of verification. */
export function createVerificationScenario(server: TestServer) {
  async function findQueueEntry({ email }: Instructor) {
    const [entry] = await server.query('SELECT * FROM review_queue WHERE email = $1', [email]);
    return entry;
  }

  return {
    findQueueEntry,
    /** Saves `body`, submits the profile and returns the submission id. */
    async submitChanges(
      instructor: Instructor,
      body: RouteInput<'updateInstructorProfile'>['body'] = {},
    ): Promise<string> {
      await instructor.api.callRoute('updateInstructorProfile', { body });
      await instructor.api.callRoute('submitInstructorProfile');
      return (await findQueueEntry(instructor)).submission_id;
    },
    approveBadge: (submissionId: string) =>
      server.query('SELECT approve_badge($1)', [submissionId]),
    rejectBadge: (submissionId: string, reason = 'The photo is blurred') =>
      server.query('SELECT reject_badge($1, $2)', [submissionId, reason]),
    /** Returns the name that learners see, or undefined if the instructor is not listed. */
    async getListedName({ id }: Instructor): Promise<string | undefined> {
      const learner = await server.createLearner();
      return (await learner.api.sendRequest('getInstructor', { params: { id } })).body.name;
    },
    async listNotificationTitles({ id }: Instructor) {
      await server.drainJobs();
      return server.push.listMessagesTo(id).map(({ title }) => title);
    },
  };
}
