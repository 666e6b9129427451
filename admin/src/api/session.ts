import type { Editor } from '@elsesaid/domain';
import { getJson, postJson } from './client';

export const fetchEditor = () => getJson<Editor>('api/editor');
export const requestCode = (input: { email: string }) => postJson('session/requestCode', input);
export const verifyCode = (input: { email: string; code: string }) => postJson<Editor>('session/verifyCode', input);
export const signOut = () => postJson('session/signOut');
