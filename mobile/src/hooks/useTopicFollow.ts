import { useLibraryStore } from '../store/library/libraryStore';
import { changeLibrary } from '../store/library/librarySync';
import { useAlertChoiceStore } from '../store/pushStores';
import { useUserId } from '../store/sessionStore';
import { setAlertsEnabled } from './pushSync';

function followTopic(userId: string, topicId: string): void {
  const isFirstFollow = Object.keys(useLibraryStore.getState().visible.follows).length === 0;
  changeLibrary({ collection: 'follows', id: topicId, document: { userId, topicId, createdAt: Date.now() } });
  if (isFirstFollow && !useAlertChoiceStore.getState().hasChosen) void setAlertsEnabled(true);
}

export function useTopicFollow(topicId: string) {
  const userId = useUserId();
  const isFollowed = useLibraryStore((state) => state.visible.follows[topicId] !== undefined);
  function toggleFollow() {
    if (isFollowed) changeLibrary({ collection: 'follows', id: topicId, document: null });
    else followTopic(userId, topicId);
  }
  return { isFollowed, toggleFollow };
}
