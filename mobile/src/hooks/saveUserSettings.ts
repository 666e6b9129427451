import { updateUserSettings, type UserSettings } from '../api/account';
import { queryClient } from '../store/queryClient';
import { getUserQuery } from './useCurrentUser';

export async function saveUserSettings(userId: string, settings: UserSettings): Promise<void> {
  await updateUserSettings(userId, settings);
  const { queryKey } = getUserQuery(userId);
  queryClient.setQueryData(queryKey, (user) => user && { ...user, ...settings });
  // A fetch that started before the write would bring back the earlier settings.
  void queryClient.invalidateQueries({ queryKey });
}
