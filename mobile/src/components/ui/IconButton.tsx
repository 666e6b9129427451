import { clsx } from 'clsx';
import type { ColorName } from '../../theme/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  color?: ColorName;
  variant?: 'subtle' | 'plain';
}

export function IconButton({ icon, label, color, variant = 'subtle', className, ...props }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      {...props}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full',
        variant === 'subtle' && 'bg-subtle',
        className,
      )}
    >
      <Icon name={icon} size={variant === 'subtle' ? 20 : 22} color={color} />
    </Touchable>
  );
}
