import { ArrowLeft } from 'lucide-react';
import type { ReactNode } from 'react';
import { ButtonLink } from '../ui/Button';

interface PageProps {
  title: string;
  description?: ReactNode;
  backLink?: { to: string; label: string };
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, description, backLink, actions, children }: PageProps) {
  return (
    <>
      <title>{`${title} · Elsesaid Console`}</title>
      <div className="sticky top-0 z-10 flex min-h-24 items-center gap-4 border-b bg-white px-8 py-4">
        {backLink && (
          <ButtonLink to={backLink.to} icon={ArrowLeft} isSmall aria-label={backLink.label} title={backLink.label} />
        )}
        <div className="min-w-0 flex-1">
          <h1 className="text-2xl font-bold tracking-tight text-heading">{title}</h1>
          {description && <div className="mt-0.5 text-secondary">{description}</div>}
        </div>
        {actions && <div className="flex flex-wrap justify-end gap-2">{actions}</div>}
      </div>
      <div className="mx-auto max-w-[90rem] space-y-6 p-8">{children}</div>
    </>
  );
}
