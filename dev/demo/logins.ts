export const DEMO_PASSWORD = 'kerbside-demo';

/** The accounts that `npm run dev` prints. Every demo account has `DEMO_PASSWORD`. */
export const DEMO_LOGINS = {
  learner: { description: 'Learner', name: 'Jamie Okoro', email: 'jamie@example.com' },
  instructor: { description: 'Instructor', name: 'Priya Shah', email: 'priya@example.com' },
  applicant: { description: 'Instructor in review', name: 'Owen Pryce', email: 'owen@example.com' },
} as const;
