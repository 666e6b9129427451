import { clsx } from 'clsx';
import type { ColorName } from '../../theme/theme';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { background: 'bg-primary', color: 'on-primary' },
  secondary: { background: 'bg-subtle', color: 'heading' },
  danger: { background: 'bg-danger-fill', color: 'on-primary' },
} satisfies Record<string, { background: string; color: ColorName }>;

const DISABLED_COLORS = { background: 'bg-subtle', color: 'secondary' } as const;

interface ButtonProps extends TouchableProps {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isLoading?: boolean;
}

export function Button({ label, variant = 'primary', icon, isLoading, disabled, className, ...props }: ButtonProps) {
  const { background, color } = disabled ? DISABLED_COLORS : VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      {...props}
      disabled={disabled || isLoading}
      className={clsx(
        'min-h-14 flex-row items-center justify-center gap-2 rounded-2xl px-5 py-3',
        background,
        className,
      )}
    >
      {isLoading ? <Spinner color={color} /> : icon && <Icon name={icon} color={color} />}
      <Text weight="bold" color={color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
