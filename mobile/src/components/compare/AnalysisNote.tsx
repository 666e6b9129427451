import type { Analysis } from '@elsesaid/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { formatCount } from '../../format/formatCount';
import { formatMoment } from '../../format/formatTime';
import { useNow } from '../../hooks/useNow';
import { getSiteUrl, openLink } from '../../platform/openLink';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { ReportProblemSheet } from './ReportProblemSheet';

export function AnalysisNote({ analysis }: { analysis: Analysis }) {
  const now = useNow();
  const [isReportVisible, setIsReportVisible] = useState(false);
  return (
    <View className="flex-row gap-2 pt-1">
      <Icon name="sparkles-outline" size={17} color="secondary" />
      <View className="flex-1">
        <Text variant="caption">
          This analysis is AI-assisted and can be wrong. Check it against the sources. Made{' '}
          {formatMoment(analysis.generatedAt, now)} from {formatCount(analysis.sourceCount, 'source')}.
        </Text>
        <View className="-my-1.5 flex-row flex-wrap gap-x-5">
          <TextButton role="link" label="How it works" onPress={() => openLink(getSiteUrl('/method'))} />
          <TextButton label="Report a problem" onPress={() => setIsReportVisible(true)} />
        </View>
      </View>
      <ReportProblemSheet
        storyId={analysis.storyId}
        isVisible={isReportVisible}
        onClose={() => setIsReportVisible(false)}
      />
    </View>
  );
}
