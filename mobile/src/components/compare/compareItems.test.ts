import { buildCompareItems } from './compareItems';

function createHeadline(outletId, changes = {}) {
  const articleUrl = `https://${outletId}.example/a`;
  return { outletId, outlet: outletId, headline: 'Docks close', articleUrl, publishedAt: 1, edits: [], ...changes };
}

function createFrame(outletId, changes = {}) {
  return { ...createHeadline(outletId), framing: 'neutral', framingHighlights: [], readDepth: 'full', ...changes };
}

function listItems(type, { headlines = [], frames = [], missingFacts = [], readOutletId = null }) {
  const items = buildCompareItems({ headlines, analysis: { frames, missingFacts, figures: [] } }, readOutletId);
  return items.filter((item) => item.type === type);
}

const listRows = (comparison) => listItems('outlet', comparison).map((item) => item.row);

describe('outlet rows', () => {
  it('puts loaded headlines first and unanalysed outlets last', () => {
    const rows = listRows({
      headlines: ['late', 'plain', 'loud'].map((id) => createHeadline(id)),
      frames: [createFrame('plain'), createFrame('loud', { framing: 'alarmist' })],
    });
    expect(rows.map((row) => row.outlet.id)).toEqual(['loud', 'plain', 'late']);
  });

  it('marks an outlet that joined after the analysis', () => {
    expect(listRows({ headlines: [createHeadline('late')] })).toMatchObject([{ unlabelledReason: 'Not analysed yet' }]);
  });

  it('gives no label to a headline that was edited after the analysis', () => {
    const rows = listRows({
      headlines: [createHeadline('post', { headline: 'Docks reopen' })],
      frames: [createFrame('post', { framing: 'alarmist', framingHighlights: [{ start: 0, end: 5 }] })],
    });
    expect(rows).toMatchObject([{ headline: 'Docks reopen', framing: null, highlights: [] }]);
  });

  it('links to the article that the analysis read', () => {
    const articleUrl = 'https://post.example/b';
    const rows = listRows({
      headlines: [createHeadline('post')],
      frames: [createFrame('post', { articleUrl, headline: 'Leak sealed' })],
    });
    expect(rows).toMatchObject([{ headline: 'Leak sealed', framing: 'neutral', outlet: { articleUrl } }]);
  });
});

describe('missing context', () => {
  const frames = [createFrame('post'), createFrame('wire', { readDepth: 'excerpt' })];
  const missingFacts = [
    { id: 'valves', omittedBy: ['post'], coverage: [{ outletId: 'wire', status: 'unverified' }] },
    { id: 'sirens', omittedBy: ['ledger'], coverage: [{ outletId: 'wire', status: 'reported' }] },
  ];

  it('filters to the facts that the chosen outlet left out', () => {
    const items = listItems('fact', { frames, missingFacts, readOutletId: 'post' });
    expect(items.map((item) => item.fact.id)).toEqual(['valves']);
  });

  it('does not credit the chosen outlet with a fact that was not checked', () => {
    const [item] = listItems('noFindings', { frames, missingFacts, readOutletId: 'wire' });
    expect(item.message).toBe('For 1 fact on this list, it either published earlier or we couldn’t check.');
  });

  it('says how many reports were read in full when no fact is missing', () => {
    expect(listItems('noFindings', { frames })[0].message).toContain('1 of 2 reports');
  });
});
