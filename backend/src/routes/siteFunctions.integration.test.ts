import { describe, expect, it } from 'vitest';
import { createTestServices } from '../../test/createTestServices';
import { storeStory, storeUser } from '../../test/fixtures';
import { createSiteApp } from './siteFunctions';

const requestPage = (services, path, options) => createSiteApp(() => services).request(path, options);
const submitForm = (services, path, fields) =>
  requestPage(services, path, { method: 'POST', body: new URLSearchParams(fields) });

it('sends a content security policy that allows no script', async () => {
  const response = await requestPage(createTestServices(), '/terms');
  expect(response.headers.get('Content-Security-Policy')).toMatch(/^default-src 'none'; style-src 'self'; form-action/);
});

it.each(['/privacy', '/terms', '/contact'])('names the configured operator on %s', async (path) => {
  expect(await (await requestPage(createTestServices(), path)).text()).toContain('mailto:contact@elsesaid.example');
});

describe('a shared story', () => {
  it('keeps markup in a headline as text', async () => {
    const services = createTestServices();
    await storeStory(services, { headline: '"><script>alert(1)</script>' });
    expect(await (await requestPage(services, '/story/story1')).text()).toContain('<h1>&quot;&gt;&lt;script&gt;');
  });

  it('shows no headline once it is hidden', async () => {
    const services = createTestServices();
    const { headline } = await storeStory(services, { status: 'hidden' });
    expect(await (await requestPage(services, '/story/story1')).text()).not.toContain(headline);
  });
});

it.each(['/story/unknown', '/story/a%2Fb', '/campaign/draft', '/unknown'])('answers 404 for %s', async (path) => {
  const services = createTestServices();
  await services.firestore.doc('campaigns/draft').set({ state: 'draft' });
  expect((await requestPage(services, path)).status).toBe(404);
});

describe('account deletion', () => {
  it('keeps the account after a wrong code', async () => {
    const services = createTestServices();
    const { email } = await storeUser(services);
    const response = await submitForm(services, '/delete-account/confirm', { email, code: '123456' });
    expect(await response.text()).toContain('Code invalid');
    expect((await services.firestore.doc('users/ada').get()).exists).toBe(true);
  });

  it('says so when the mail server is down', async () => {
    const services = createTestServices({
      mailer: { sendMail: () => Promise.reject(new Error('Connection refused')) },
    });
    const response = await submitForm(services, '/delete-account', { email: 'ada@example.test' });
    expect(await response.text()).toContain('We couldn’t send the code');
  });
});
