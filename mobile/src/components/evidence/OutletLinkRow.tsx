import { View } from 'react-native';
import { openLink } from '../../platform/openLink';
import type { ColorName } from '../../theme/theme';
import { Icon } from '../ui/Icon';
import { OutletMark } from '../ui/OutletMark';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { LinkedOutlet } from './outletDirectory';

interface OutletLinkRowProps {
  outlet: LinkedOutlet;
  note?: string;
  noteColor?: ColorName;
}

/** An outlet's name under a rule; a tap opens its article. */
export function OutletLinkRow({ outlet, note, noteColor = 'secondary' }: OutletLinkRowProps) {
  return (
    <Touchable
      role="link"
      aria-label={note ? `${outlet.name}, ${note}` : outlet.name}
      accessibilityHint="Opens the article"
      onPress={() => openLink(outlet.articleUrl)}
      className="min-h-12 flex-row items-center gap-2 border-t border-border pb-2 pt-3"
    >
      <OutletMark outlet={outlet} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="label" className="shrink">
          {outlet.name}
        </Text>
        {note ? (
          <Text variant="caption" weight="bold" color={noteColor}>
            {note}
          </Text>
        ) : null}
      </View>
      <Icon name="open-outline" size={17} color="secondary" />
    </Touchable>
  );
}
