import clsx from 'clsx';
import { LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ComponentProps } from 'react';
import { Link, type LinkProps } from 'react-router';

const VARIANT_CLASSES = {
  primary: 'border-primary bg-primary text-white hover:bg-primary-strong',
  secondary: 'border-line bg-white text-heading shadow-sm hover:bg-subtle',
  danger: 'border-danger bg-danger text-white hover:bg-danger-strong',
  quiet: 'border-transparent text-body hover:bg-subtle',
};

interface AppearanceProps {
  variant?: keyof typeof VARIANT_CLASSES;
  isSmall?: boolean;
  icon?: LucideIcon;
}

function getButtonClasses({ variant = 'secondary', isSmall }: AppearanceProps): string {
  return clsx(
    'inline-flex shrink-0 items-center justify-center whitespace-nowrap rounded-lg border font-medium transition-colors',
    'disabled:pointer-events-none disabled:opacity-50',
    isSmall ? 'h-8 gap-1.5 px-2.5 text-[13px]' : 'h-10 gap-2 px-4',
    VARIANT_CLASSES[variant],
  );
}

export type ButtonProps = AppearanceProps & ComponentProps<'button'> & { isBusy?: boolean };

export function Button({ variant, isSmall, icon, isBusy, disabled, children, className, ...props }: ButtonProps) {
  const Icon = isBusy ? LoaderCircle : icon;
  return (
    <button
      type="button"
      disabled={disabled || isBusy}
      className={clsx(getButtonClasses({ variant, isSmall }), className)}
      {...props}
    >
      {Icon && <Icon aria-hidden size={isSmall ? 14 : 16} className={clsx(isBusy && 'motion-safe:animate-spin')} />}
      {children}
    </button>
  );
}

export function ButtonLink({ variant, isSmall, icon: Icon, children, ...props }: AppearanceProps & LinkProps) {
  return (
    <Link className={getButtonClasses({ variant, isSmall })} {...props}>
      {Icon && <Icon aria-hidden size={isSmall ? 14 : 16} />}
      {children}
    </Link>
  );
}

export function IconButton({ label, ...props }: ButtonProps & { label: string }) {
  return <Button variant="quiet" isSmall aria-label={label} title={label} {...props} />;
}
