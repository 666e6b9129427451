import { type Analysis, type Framing, FRAMING_LABELS, type OutletFrame } from '@elsesaid/domain';
import { Tag, Undo2 } from 'lucide-react';
import { Fragment } from 'react';
import { useWithdrawQuote } from '../../hooks/useStories';
import { Card } from '../ui/Card';
import { ConfirmButton, DialogButton } from '../ui/DialogButtons';
import { ExternalLink } from '../ui/Links';
import { Pill, type Tone } from '../ui/Pill';
import { FramingDialog } from './FramingDialog';

const FRAMING_TONES: Record<Framing, Tone> = {
  neutral: 'neutral',
  sympathetic: 'sympathetic',
  critical: 'critical',
  alarmist: 'warning',
  dismissive: 'dismissive',
};

function HighlightedHeadline({ frame: { headline, framingHighlights } }: { frame: OutletFrame }) {
  const ranges = framingHighlights.toSorted((a, b) => a.start - b.start);
  return (
    <p className="text-heading">
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {headline.slice(ranges[index - 1]?.end ?? 0, start)}
          <mark className="rounded bg-warning-tint px-0.5 font-semibold text-heading">
            {headline.slice(start, end)}
          </mark>
        </Fragment>
      ))}
      {headline.slice(ranges.at(-1)?.end ?? 0)}
    </p>
  );
}

function FrameRow({ storyId, frame }: { storyId: string; frame: OutletFrame }) {
  const { outlet, articleUrl, framing, quote, speaker, isOpinion } = frame;
  const withdrawQuote = useWithdrawQuote(storyId);
  return (
    <div role="group" aria-label={outlet} className="space-y-2 px-6 py-4">
      <div className="flex items-center gap-2">
        <ExternalLink url={articleUrl}>{outlet}</ExternalLink>
        <Pill tone={FRAMING_TONES[framing]}>{FRAMING_LABELS[framing]}</Pill>
        {isOpinion && <Pill>Opinion</Pill>}
        <DialogButton
          isSmall
          icon={Tag}
          className="ml-auto"
          renderDialog={(close) => <FramingDialog storyId={storyId} frame={frame} onClose={close} />}
        >
          Change label
        </DialogButton>
      </div>
      <HighlightedHeadline frame={frame} />
      {quote && (
        <div className="flex items-start gap-4">
          <blockquote className="min-w-0 flex-1 border-l-2 pl-3 text-secondary">
            “{quote}”{speaker && ` — ${speaker}`}
          </blockquote>
          <ConfirmButton
            isSmall
            variant="quiet"
            icon={Undo2}
            confirmation={{
              title: 'Withdraw this quote?',
              excerpt: quote,
              message: 'It leaves every outlet’s row for good, and readers see “Corrected” with the time.',
              confirmLabel: 'Withdraw quote',
              onConfirm: () => withdrawQuote.mutateAsync(quote),
            }}
          >
            Withdraw quote
          </ConfirmButton>
        </div>
      )}
    </div>
  );
}

export function FramesCard({ analysis }: { analysis: Analysis }) {
  return (
    <Card isFlush title="Framing and quotes">
      {analysis.frames.map((frame) => (
        <FrameRow key={frame.outletId} storyId={analysis.storyId} frame={frame} />
      ))}
    </Card>
  );
}
