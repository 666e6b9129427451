import type { OutletLabel } from '@elsesaid/domain';
import { View } from 'react-native';
import { type ColorName, getOutletColor, useColors } from '../../theme/theme';
import { Text } from './Text';

const STACK_RING_WIDTH = 2;

function getInitial(name: string): string {
  const [initial = ''] = name.replace(/^the\s+/i, '');
  return initial.toUpperCase();
}

interface OutletMarkProps {
  outlet: OutletLabel;
  size?: number;
  isRound?: boolean;
}

/** Decorative: the outlet's name must also be given in text. */
export function OutletMark({ outlet, size = 28, isRound }: OutletMarkProps) {
  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size * (isRound ? 0.5 : 0.3),
        backgroundColor: getOutletColor(outlet.id),
      }}
    >
      <Text
        variant="label"
        color="on-primary"
        allowFontScaling={false}
        style={{ fontSize: Math.max(10, Math.round(size * 0.44)), lineHeight: size }}
      >
        {getInitial(outlet.name)}
      </Text>
    </View>
  );
}

interface OutletStackProps {
  outlets: OutletLabel[];
  size?: number;
  /** The colour behind the stack, which separates the overlapping marks. */
  surface?: ColorName;
}

export function OutletStack({ outlets, size = 24, surface = 'card' }: OutletStackProps) {
  const ringStyle = { padding: STACK_RING_WIDTH, backgroundColor: useColors()[surface] };
  return (
    <View className="flex-row">
      {outlets.map((outlet, index) => (
        <View
          key={outlet.id}
          className="rounded-full"
          style={[ringStyle, { marginLeft: index === 0 ? -STACK_RING_WIDTH : -size / 4 }]}
        >
          <OutletMark outlet={outlet} size={size} isRound />
        </View>
      ))}
    </View>
  );
}
