import { SECOND_MS } from '@elsesaid/domain';
import { createTransport } from 'nodemailer';
import { z } from 'zod';
import { type Environment, parseEnvironment } from '../config';

const SMTP_TIMEOUT_MS = 8 * SECOND_MS;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

const smtpEnvironmentSchema = z.object({ SMTP_URL: z.url({ protocol: /^smtps?$/ }), MAIL_FROM: z.email() });

export function createSmtpMailer(environment: Environment): Mailer {
  const { SMTP_URL, MAIL_FROM } = parseEnvironment(smtpEnvironmentSchema, environment);
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from: { name: 'Elsesaid', address: MAIL_FROM } });
    },
  };
}
