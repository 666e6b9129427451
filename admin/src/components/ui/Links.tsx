import { httpUrlSchema } from '@elsesaid/domain';
import { ArrowUpRight } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

const LINK_CLASSES = 'font-medium text-heading hover:text-primary-strong hover:underline';

export function TextLink({ to, children }: { to: string; children: ReactNode }) {
  return (
    <Link to={to} className={LINK_CLASSES}>
      {children}
    </Link>
  );
}

/** Renders plain text unless `url` is an http(s) URL. */
export function ExternalLink({ url, children }: { url: string; children: ReactNode }) {
  if (!httpUrlSchema.safeParse(url).success) return <span className="font-medium text-heading">{children}</span>;
  return (
    <a href={url} target="_blank" rel="noreferrer" className={LINK_CLASSES}>
      {children}
      <span className="whitespace-nowrap">
        &nbsp;
        <ArrowUpRight aria-hidden size={14} className="inline align-[-2px] text-secondary" />
      </span>
      <span className="sr-only">(opens a new tab)</span>
    </a>
  );
}
