import { type User, userSchema } from '@elsesaid/domain';
import { ApiError } from './apiError';
import { readDocument } from './client';

export async function fetchUser(userId: string): Promise<User> {
  const user = await readDocument(`users/${userId}`, userSchema);
  if (!user) throw new ApiError('not-found', `No user document exists: userId=${userId}`);
  return user;
}
