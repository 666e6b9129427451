import type { Topic } from '@elsesaid/domain';
import { useTopicFollow } from '../../hooks/useTopicFollow';
import { Chip } from '../ui/Chip';

/** With `showsName` the chip names the topic; otherwise it reads "Follow" or "Following". */
export function FollowChip({ topic, showsName }: { topic: Topic; showsName?: boolean }) {
  const { isFollowed, toggleFollow } = useTopicFollow(topic.id);
  const statusLabel = isFollowed ? 'Following' : 'Follow';
  return (
    <Chip
      role="switch"
      aria-checked={isFollowed}
      aria-label={`Follow ${topic.name}`}
      label={showsName ? topic.name : statusLabel}
      icon={isFollowed ? 'checkmark' : 'add'}
      variant={isFollowed ? 'tint' : 'outline'}
      className="max-w-full"
      onPress={toggleFollow}
    />
  );
}
