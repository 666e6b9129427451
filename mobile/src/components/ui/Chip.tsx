import { clsx } from 'clsx';
import type { ColorName } from '../../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  outline: { surface: 'border-border bg-card', color: 'body' },
  solid: { surface: 'border-primary bg-primary', color: 'on-primary' },
  tint: { surface: 'border-accent-tint bg-accent-tint', color: 'accent' },
} satisfies Record<string, { surface: string; color: ColorName }>;

interface ChipProps extends TouchableProps {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  trailingIcon?: IconName;
}

export function Chip({ label, variant = 'outline', icon, trailingIcon, className, ...props }: ChipProps) {
  const { surface, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      {...props}
      className={clsx(
        'min-h-11 flex-row items-center justify-center gap-1.5 rounded-full border px-4 py-1',
        surface,
        className,
      )}
    >
      {icon && <Icon name={icon} size={15} color={color} />}
      <Text variant="caption" weight="bold" color={color} className="shrink">
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
    </Touchable>
  );
}
