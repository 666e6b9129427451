import type { CoverageStatus, MissingFact } from '@elsesaid/domain';
import { Fragment } from 'react';
import { View } from 'react-native';
import { openLink } from '../../platform/openLink';
import { COVERAGE_STATUSES, getCoverageWithStatus, STATUS_APPEARANCE } from '../evidence/coverageStatuses';
import type { GetOutlet } from '../evidence/outletDirectory';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { OutletMark } from '../ui/OutletMark';
import { Span, Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { ProportionBar } from './ProportionBar';

const MAX_GRID_COLUMN_COUNT = 6;
const MAX_GRID_OUTLET_COUNT = 2 * MAX_GRID_COLUMN_COUNT;
const MAX_NAMED_OUTLET_COUNT = 5;
const UNREPORTED_MARK_OPACITY = 0.4;

interface FactProps {
  fact: MissingFact;
  getOutlet: GetOutlet;
}

function CoverageChart({ fact, getOutlet }: FactProps) {
  if (fact.coverage.length > MAX_GRID_OUTLET_COUNT) {
    const parts = COVERAGE_STATUSES.map((status) => ({
      color: STATUS_APPEARANCE[status].color,
      count: getCoverageWithStatus(fact, status).length,
    }));
    return <ProportionBar parts={parts} />;
  }
  const rowCount = Math.ceil(fact.coverage.length / MAX_GRID_COLUMN_COUNT);
  const columnCount = Math.ceil(fact.coverage.length / rowCount);
  const cellWidth = `${Math.floor(100 / columnCount)}%` as const;
  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-y-2.5 rounded-2xl bg-subtle pb-2 pt-2.5">
      {fact.coverage.map(({ outletId, status }) => (
        <View key={outletId} className="items-center gap-1" style={{ width: cellWidth }}>
          <View style={{ opacity: status === 'reported' ? 1 : UNREPORTED_MARK_OPACITY }}>
            <OutletMark outlet={getOutlet(outletId)} size={30} />
          </View>
          <Icon name={STATUS_APPEARANCE[status].icon} color={STATUS_APPEARANCE[status].color} size={18} />
        </View>
      ))}
    </View>
  );
}

/** "Left out by A, B". The name of an outlet that reports the fact links to its article. */
function OutletNames({ fact, getOutlet, status }: FactProps & { status: 'reported' | 'omitted' }) {
  const entries = getCoverageWithStatus(fact, status);
  const unnamedCount = entries.length - MAX_NAMED_OUTLET_COUNT;
  return (
    <Text variant="detail">
      <Span weight="bold" color={STATUS_APPEARANCE[status].color}>
        {STATUS_APPEARANCE[status].label} by
      </Span>
      {entries.slice(0, MAX_NAMED_OUTLET_COUNT).map((coverage, index) => {
        const { id, name, articleUrl } = getOutlet(coverage.outletId);
        return (
          <Fragment key={id}>
            {index > 0 ? ', ' : ' '}
            {coverage.status === 'reported' ? (
              <Span
                role="link"
                className="underline"
                onPress={() => openLink(coverage.passage?.articleUrl ?? articleUrl)}
              >
                {name}
              </Span>
            ) : (
              name
            )}
          </Fragment>
        );
      })}
      {unnamedCount > 0 && ` and ${unnamedCount} more`}
    </Text>
  );
}

/** "1 published earlier · 2 not checked" */
function describeOtherCoverage(fact: MissingFact): string {
  const statuses: CoverageStatus[] = ['predatesFact', 'unverified'];
  return statuses
    .map((status) => ({ status, count: getCoverageWithStatus(fact, status).length }))
    .filter(({ count }) => count > 0)
    .map(({ status, count }) => `${count} ${STATUS_APPEARANCE[status].label.toLowerCase()}`)
    .join(' · ');
}

export function MissingFactCard({ onOpenEvidence, ...props }: FactProps & { onOpenEvidence: () => void }) {
  return (
    <Card testID="missing-fact" className="gap-2.5 px-4 pb-1 pt-4">
      <Text variant="statement">{props.fact.fact}</Text>
      <CoverageChart {...props} />
      <View className="gap-0.5">
        <OutletNames {...props} status="omitted" />
        <OutletNames {...props} status="reported" />
        <View className="-mt-1 flex-row items-center gap-2">
          <Text variant="caption" className="flex-1 py-2">
            {describeOtherCoverage(props.fact)}
          </Text>
          <TextButton
            label="Evidence"
            aria-label={`Evidence: ${props.fact.fact}`}
            icon="chevron-forward"
            onPress={onOpenEvidence}
          />
        </View>
      </View>
    </Card>
  );
}
