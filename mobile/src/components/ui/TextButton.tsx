import { clsx } from 'clsx';
import { openLink } from '../../platform/openLink';
import type { ColorName } from '../../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface TextButtonProps extends TouchableProps {
  label: string;
  /** Follows the label. */
  icon?: IconName;
  color?: ColorName;
}

/** 44 points high around one line of text; `-my-3` takes the extra height out of the layout. */
export function TextButton({ label, icon, color = 'link', className, ...props }: TextButtonProps) {
  return (
    <Touchable
      aria-label={label}
      {...props}
      className={clsx('min-h-11 min-w-11 max-w-full flex-row items-center gap-1', className)}
    >
      <Text variant="caption" weight="bold" color={color} className="shrink">
        {label}
      </Text>
      {icon && <Icon name={icon} size={14} color={color} />}
    </Touchable>
  );
}

export function ExternalLink({ url, ...props }: TextButtonProps & { url: string }) {
  return <TextButton role="link" icon="open-outline" {...props} onPress={() => openLink(url)} />;
}
