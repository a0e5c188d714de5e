import type { Mailer } from '@workout-meal-log/server/src/services/Mailer';

export interface SentCode {
  email: string;
  code: string;
}

/** Sends nothing, and passes the sign-in code of each mail to `onCode`. */
export function createFakeMailer(onCode: (sentCode: SentCode) => void): Mailer {
  return {
    async sendMail({ to, subject }) {
      const code = /\d+/.exec(subject)?.[0];
      if (code !== undefined) onCode({ email: to, code });
    },
  };
}
