import { Hono } from 'hono';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** An SMTP server that keeps each address's newest sign-in code, and an app that serves it at `/:email`. */
export function createInbox(onCode: (email: string, code: string) => void) {
  const codeByEmail = new Map<string, string>();

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ text }) => {
        const code = text?.match(/\b\d{6}\b/)?.[0];
        const email = envelope.rcptTo[0]?.address;
        if (code && email) {
          codeByEmail.set(email, code);
          onCode(email, code);
        }
        callback();
      }, callback);
    },
  });

  const app = new Hono().get('/:email', (context) => {
    const code = codeByEmail.get(context.req.param('email'));
    return code ? context.json({ code }) : context.notFound();
  });

  return { smtpServer, app };
}
