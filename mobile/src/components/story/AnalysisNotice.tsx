import { MIN_ANALYSIS_SOURCE_COUNT } from '@elsesaid/domain';
import { View } from 'react-native';
import { Card } from '../ui/Card';
import { IconDisc } from '../ui/IconDisc';
import { Text } from '../ui/Text';

const NOTICES = {
  tooFewSources: {
    icon: 'layers-outline',
    title: `Analysis starts at ${MIN_ANALYSIS_SOURCE_COUNT} sources`,
    message: 'We’ll compare the reports if more outlets cover this.',
  },
  pending: {
    icon: 'hourglass-outline',
    title: 'Analysis is on its way',
    message: 'We’re reading the reports. It will appear here when it’s ready.',
  },
  flagged: {
    icon: 'shield-checkmark-outline',
    title: 'Analysis pending review',
    message: 'An editor needs to check it first. The outlets’ own reports are still open to you.',
  },
} as const;

/** Explains why a story has no analysis. */
export function AnalysisNotice({ sourceCount, isFlagged }: { sourceCount: number; isFlagged?: boolean }) {
  const unflaggedNotice = sourceCount < MIN_ANALYSIS_SOURCE_COUNT ? NOTICES.tooFewSources : NOTICES.pending;
  const { icon, title, message } = isFlagged ? NOTICES.flagged : unflaggedNotice;
  return (
    <Card className="flex-row items-center gap-3 p-4">
      <IconDisc icon={icon} />
      <View className="flex-1 gap-0.5">
        <Text variant="label">{title}</Text>
        <Text variant="caption">{message}</Text>
      </View>
    </Card>
  );
}
