import getPort from 'get-port';
import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';

import { createSmtpMailer } from './smtpMailer';

async function startSmtpServer() {
  const receivedMails: ParsedMail[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, acceptMail) {
      receivedMails.push(await simpleParser(stream));
      acceptMail();
    },
  });
  const port = await getPort({ host: '127.0.0.1' });
  await new Promise<void>((resolve) => server.listen(port, '127.0.0.1', resolve));
  onTestFinished(() => new Promise<void>((resolve) => server.close(resolve)));
  return { url: `smtp://127.0.0.1:${port}`, receivedMails };
}

test('delivers a mail over SMTP', async () => {
  const { url, receivedMails } = await startSmtpServer();
  const mailer = createSmtpMailer(url, 'sign-in@example.com');

  await mailer.sendMail({ to: 'user@example.com', subject: '123456 is your code', text: 'Hello' });

  expect(receivedMails).toMatchObject([
    {
      from: { text: 'sign-in@example.com' },
      to: { text: 'user@example.com' },
      subject: '123456 is your code',
    },
  ]);
});
