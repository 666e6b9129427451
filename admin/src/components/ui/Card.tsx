import clsx from 'clsx';
import type { ReactNode } from 'react';

interface CardProps {
  title?: string;
  description?: string;
  actions?: ReactNode;
  /** Lets a table or a list reach the card's edges. */
  isFlush?: boolean;
  children: ReactNode;
}

export function Card({ title, description, actions, isFlush, children }: CardProps) {
  return (
    <section className="min-w-0 overflow-hidden rounded-xl border bg-white shadow-sm">
      {title && (
        <div className="flex items-center justify-between gap-4 border-b px-6 py-4">
          <div>
            <h2 className="text-base font-semibold text-heading">{title}</h2>
            {description && <p className="mt-0.5 text-secondary">{description}</p>}
          </div>
          {actions}
        </div>
      )}
      <div className={clsx(isFlush ? 'divide-y' : 'space-y-4 p-6')}>{children}</div>
    </section>
  );
}
