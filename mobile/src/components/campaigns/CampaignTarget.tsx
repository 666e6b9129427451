import type { Campaign } from '@elsesaid/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { OutletMark } from '../ui/OutletMark';
import { Text } from '../ui/Text';

/** The organisation that a campaign addresses, with `children` at the far end of the row. */
export function CampaignTarget({ campaign, children }: { campaign: Campaign; children?: ReactNode }) {
  return (
    <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-2">
      <View className="max-w-full grow flex-row items-center gap-2">
        <OutletMark outlet={{ id: campaign.outletId ?? campaign.target, name: campaign.target }} />
        <Text variant="caption" weight="bold" color="body" className="shrink">
          To {campaign.target}
        </Text>
      </View>
      {children}
    </View>
  );
}
