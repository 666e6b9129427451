import clsx from 'clsx';
import { CircleAlert, CircleCheck, Info, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';

const APPEARANCES = {
  info: { Icon: Info, role: 'status', classes: 'bg-primary-tint text-primary-strong' },
  success: { Icon: CircleCheck, role: 'status', classes: 'bg-success-tint text-success' },
  warning: { Icon: TriangleAlert, role: 'alert', classes: 'bg-warning-tint text-warning' },
  danger: { Icon: CircleAlert, role: 'alert', classes: 'bg-danger-tint text-danger' },
};

export function Notice({ tone, children }: { tone: keyof typeof APPEARANCES; children: ReactNode }) {
  const { Icon, role, classes } = APPEARANCES[tone];
  return (
    <div role={role} className={clsx('flex gap-3 rounded-lg px-4 py-3', classes)}>
      <Icon aria-hidden size={18} className="mt-px shrink-0" />
      <div className="min-w-0 flex-1">{children}</div>
    </div>
  );
}
