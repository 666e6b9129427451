import { expect, it } from 'vitest';
import { createSmtpMailer } from './adapters/mailer';
import { loadSettings } from './config';

it('names every missing variable', () => {
  expect(() => createSmtpMailer({})).toThrow('SMTP_URL is required; MAIL_FROM is required');
});

it('names an invalid variable without its value', () => {
  expect(() => loadSettings({ SIGN_IN_CODE_SECRET: 'hunter2' })).toThrow(
    /^SIGN_IN_CODE_SECRET is invalid(?!.*hunter2)/,
  );
});
