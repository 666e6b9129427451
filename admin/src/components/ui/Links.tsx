import { httpUrlSchema } from '@elsesaid/domain';
import clsx from 'clsx';
import { ArrowUpRight } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

interface TextLinkProps {
  to: string;
  /** A link inside a sentence is underlined, so that colour is not its only mark. */
  isInline?: boolean;
  children: ReactNode;
}

export function TextLink({ to, isInline, children }: TextLinkProps) {
  return (
    <Link to={to} className={clsx('font-medium text-primary-strong', isInline ? 'underline' : 'hover:underline')}>
      {children}
    </Link>
  );
}

/** Renders plain text unless `url` is an http(s) URL. */
export function ExternalLink({ url, children }: { url: string; children: ReactNode }) {
  if (!httpUrlSchema.safeParse(url).success) return <span className="font-medium text-heading">{children}</span>;
  return (
    <a
      href={url}
      target="_blank"
      rel="noreferrer"
      className="font-medium text-heading hover:text-primary-strong hover:underline"
    >
      {children}
      <span className="whitespace-nowrap">
        &nbsp;
        <ArrowUpRight aria-hidden size={14} className="inline align-[-2px] text-secondary" />
      </span>
      <span className="sr-only">(opens a new tab)</span>
    </a>
  );
}
