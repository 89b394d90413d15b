import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { createLink, mailLink } from '../../server/src/accounts/links';
import { SignInLink } from '../../server/src/db/models';
import { createLog } from '../../server/src/log';
import { createMailer } from '../../server/src/mail/mailer';
import { useDeployment } from './support/deployment';
import { TEST_ENVIRONMENT } from './support/environment';
import { newEmail } from './support/rows';

const deployment = useDeployment();

/** Mails a link through a server that refuses its address. Resolves to the log. */
async function mailRefusedLink(email, responseCode) {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, _session, refuse) =>
      refuse(
        Object.assign(new Error(`<${address}> refused`), { responseCode }),
      ),
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const settings = {
    ...TEST_ENVIRONMENT,
    SMTP_URL: `smtp://127.0.0.1:${listener.address().port}`,
  };
  const mailer = createMailer(settings);
  const lines = [];
  const log = createLog('warn', { write: (line) => lines.push(line) });

  await mailLink(
    { log, mailer, settings },
    await createLink(deployment.db, email),
  );
  mailer.close();
  await new Promise((closed) => smtp.close(closed));
  return lines.join('');
}

test.each([
  ['for now is mailed again', 450, expect.any(Date)],
  ['for good is not mailed again', 550, null],
])('a link that is refused %s', async (_name, responseCode, resendAt) => {
  const email = newEmail();
  await mailRefusedLink(email, responseCode);
  const link = await SignInLink.findOne({ where: { email } });
  expect(link.resendAt).toEqual(resendAt);
});

test('the log has the mail server’s reason, without the address', async () => {
  const email = newEmail();
  const log = await mailRefusedLink(email, 550);
  expect(log).toContain('550 <recipient> refused');
  expect(log).not.toContain(email);
});
