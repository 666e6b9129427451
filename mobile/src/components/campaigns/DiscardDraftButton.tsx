import { useNavigation } from '@react-navigation/native';
import { discardDraft, saveDraft } from '../../store/activityStore';
import type { ActivityEntry } from '../../store/mergeActivity';
import { showToast } from '../../store/toastStore';
import { IconButton } from '../ui/IconButton';

/** Discards the draft and leaves Compose. Renders nothing unless `entry` is a draft. */
export function DiscardDraftButton({ entry }: { entry: ActivityEntry | null }) {
  const navigation = useNavigation();
  if (entry?.status !== 'drafted') return null;
  const { campaignId, message } = entry;

  function discardAndLeave(): void {
    discardDraft(campaignId);
    navigation.goBack();
    const action = message ? { label: 'Undo', onPress: () => saveDraft(campaignId, message) } : undefined;
    showToast({ message: 'Draft discarded', action });
  }

  return <IconButton icon="trash-outline" label="Discard draft" onPress={discardAndLeave} />;
}
