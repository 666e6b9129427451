import { updateUserSettings, type UserSettings } from '../api/account';
import { queryClient } from '../store/queryClient';
import { getUserQuery } from './useCurrentUser';

export async function saveUserSettings(userId: string, settings: UserSettings): Promise<void> {
  await updateUserSettings(userId, settings);
  queryClient.setQueryData(getUserQuery(userId).queryKey, (user) => user && { ...user, ...settings });
}
