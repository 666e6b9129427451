import { clsx } from 'clsx';
import { View } from 'react-native';
import type { Tone } from '../../theme/theme';
import { Card, CARD_CLASS_NAME } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { IconDisc } from '../ui/IconDisc';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const ROW_CLASS_NAME = 'flex-row items-center gap-3 px-4 py-3';

interface SummaryRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  detail: string;
  onPress?: () => void;
}

/** A card of one row; it shows a chevron when it has `onPress`. */
export function SummaryRow({ icon, tone, title, detail, onPress }: SummaryRowProps) {
  const content = (
    <>
      <IconDisc icon={icon} tone={tone} />
      <View className="flex-1 gap-0.5">
        <Text variant="label">{title}</Text>
        <Text variant="caption">{detail}</Text>
      </View>
    </>
  );
  if (!onPress) return <Card className={ROW_CLASS_NAME}>{content}</Card>;
  return (
    <Touchable className={clsx(CARD_CLASS_NAME, ROW_CLASS_NAME)} onPress={onPress}>
      {content}
      <Icon name="chevron-forward" size={18} color="secondary" />
    </Touchable>
  );
}
