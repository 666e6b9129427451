import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { z } from 'zod';
import type { CampaignValues } from '../../forms/campaignValues';
import { formatCalendarDate } from '../../format/formatTime';
import { ExternalLink } from '../ui/Links';

function PreviewSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <div>
      <h3 className="mb-2 text-xs font-semibold uppercase tracking-wide text-secondary">{title}</h3>
      <div className="space-y-3 rounded-2xl border bg-white p-4">{children}</div>
    </div>
  );
}

const showText = (text: string | null, fallback: string) =>
  text?.trim() || <span className="font-normal italic text-secondary">{fallback}</span>;

/** The form's current values, in the order in which the app shows them. */
export function CampaignPreview() {
  const { control } = useFormContext<CampaignValues>();
  const values = useWatch({ control }) as CampaignValues;
  const isEmail = values.method === 'email';
  return (
    <section
      aria-label="Preview"
      tabIndex={0}
      className="space-y-5 overflow-y-auto rounded-3xl border-4 border-sidebar bg-page p-5 xl:sticky xl:top-32 xl:max-h-[calc(100vh-10rem)]"
    >
      <h2 className="text-center text-xs font-semibold uppercase tracking-wide text-secondary">What readers see</h2>
      <div className="space-y-1">
        <p className="font-medium text-primary-strong">To {showText(values.target, 'the organisation')}</p>
        <p className="text-xl font-bold leading-snug text-heading">{showText(values.title, 'No title yet')}</p>
        {z.iso.date().safeParse(values.deadline).success && (
          <p className="text-secondary">Until {formatCalendarDate(values.deadline)}</p>
        )}
      </div>
      <PreviewSection title="Evidence">
        {values.evidence.map(({ text, url, sourceName }, index) => (
          <div key={index}>
            <p>{showText(text, 'No evidence yet')}</p>
            {sourceName && <ExternalLink url={url.trim()}>{sourceName}</ExternalLink>}
          </div>
        ))}
      </PreviewSection>
      <PreviewSection title="What to do">
        <ol className="list-decimal space-y-1 pl-5">
          {values.instructions.map((step, index) => (
            <li key={index}>{showText(step, 'No step yet')}</li>
          ))}
        </ol>
      </PreviewSection>
      <PreviewSection title={isEmail ? 'E-mail' : 'Official form'}>
        <p className="text-secondary">
          {isEmail ? showText(values.recipient, 'No recipient yet') : showText(values.formUrl, 'No link yet')}
        </p>
        <p className="font-semibold text-heading">{showText(values.subjectTemplate, 'No subject yet')}</p>
        <p className="whitespace-pre-line">{showText(values.bodyTemplate, 'No message yet')}</p>
      </PreviewSection>
    </section>
  );
}
