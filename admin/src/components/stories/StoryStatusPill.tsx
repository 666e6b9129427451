import type { Story } from '@elsesaid/domain';
import { Pill, type PillProps } from '../ui/Pill';

const STATUS_PILLS: Record<Story['status'], PillProps> = {
  clustering: { tone: 'neutral', children: 'Not analysed' },
  analysed: { tone: 'success', children: 'Analysed' },
  flagged: { tone: 'warning', children: 'Flagged' },
  hidden: { tone: 'danger', children: 'Hidden' },
};

export const StoryStatusPill = ({ story }: { story: Story }) => <Pill {...STATUS_PILLS[story.status]} />;
