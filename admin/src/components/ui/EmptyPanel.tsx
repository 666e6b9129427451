import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

interface EmptyPanelProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: ReactNode;
}

export function EmptyPanel({ icon: Icon, title, message, action }: EmptyPanelProps) {
  return (
    <div className="flex flex-col items-center px-6 py-10 text-center">
      <span className="flex size-12 items-center justify-center rounded-xl bg-subtle text-secondary">
        <Icon aria-hidden size={22} />
      </span>
      <p className="mt-4 text-base font-semibold text-heading">{title}</p>
      <p className="mt-1 max-w-md text-secondary">{message}</p>
      {action && <div className="mt-5">{action}</div>}
    </div>
  );
}
