import { getRunningStackAddress } from '../../dev/stack/emulatorEnvironment';

export const address = getRunningStackAddress();

// Captured here because the acceptance tests replace the global to simulate airplane mode.
export const fetchOnline = globalThis.fetch;

async function callControl(name, input) {
  const response = await fetchOnline(`${address.devServerUrl}/controls/${name}`, {
    method: 'POST',
    body: JSON.stringify(input),
  });
  if (!response.ok) throw new Error(`Test control ${name} failed: status=${response.status}`);
  return response.json();
}

export const readDocument = (path) => callControl('read-document', { path });
export const listDocuments = (path) => callControl('list-documents', { path });

/** Merges each value into the document at its path, as the server would; null deletes the document. */
export const writeDocuments = (dataByPath) => callControl('write-documents', dataByPath);

export const createUniqueId = (prefix) => `${prefix}-${Math.random().toString(36).slice(2, 8)}`;

/** A new account as `{ email, userId, customToken }`. `role` is 'reader', 'subscriber' or 'editor'. */
export async function createLogin(role = 'reader') {
  const email = `${createUniqueId('ada')}@example.test`;
  return { email, ...(await callControl('logins', { email, role })) };
}

/** The newest code that the inbox has received for `email`. */
export async function readSignInCode(email) {
  const response = await fetchOnline(`${address.devServerUrl}/inbox/${email}`);
  if (!response.ok) throw new Error(`The inbox has no code: email=${email}`);
  return (await response.json()).code;
}

/** The highest-ranked listed story that satisfies `isMatch`. */
export async function findStory(isMatch) {
  const stories = (await listDocuments('stories')).filter((story) => story.isListed);
  const story = stories.sort((first, second) => second.rankScore - first.rankScore).find(isMatch);
  if (!story) throw new Error(`No listed story satisfies ${isMatch}`);
  return story;
}

/** Signs `login` in, and returns the token that the functions take as a bearer. */
export async function createIdToken({ customToken }) {
  const response = await fetchOnline(
    `${address.authUrl}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=demo`,
    {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ token: customToken, returnSecureToken: true }),
    },
  );
  return (await response.json()).idToken;
}
