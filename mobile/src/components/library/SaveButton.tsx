import type { Story } from '@elsesaid/domain';
import { useStorySave } from '../../hooks/useStorySave';
import type { ColorName } from '../../theme/theme';
import { IconButton } from '../ui/IconButton';

const COLORS = {
  card: { saved: 'link', unsaved: 'secondary' },
  hero: { saved: 'on-primary', unsaved: 'on-primary' },
  header: { saved: 'link', unsaved: 'heading' },
} satisfies Record<string, { saved: ColorName; unsaved: ColorName }>;

export function SaveButton({ story, variant }: { story: Story; variant: keyof typeof COLORS }) {
  const { isSaved, toggleSave } = useStorySave(story);
  const action = isSaved ? 'Remove from Saved' : 'Save story';
  return (
    <IconButton
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      label={variant === 'header' ? action : `${action}: ${story.headline}`}
      variant={variant === 'header' ? 'subtle' : 'plain'}
      color={COLORS[variant][isSaved ? 'saved' : 'unsaved']}
      onPress={toggleSave}
    />
  );
}
