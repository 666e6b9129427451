import type { CoverageStatus, MissingFact, OutletCoverage } from '@elsesaid/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { useFactCampaigns } from '../../hooks/useFactCampaigns';
import { useNow } from '../../hooks/useNow';
import { AskOutletButton } from '../campaigns/AskOutletButton';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { COVERAGE_STATUSES, explainCoverage, getCoverageWithStatus, STATUS_APPEARANCE } from './coverageStatuses';
import type { GetOutlet } from './outletDirectory';
import { OutletLinkRow } from './OutletLinkRow';
import { PassageItem } from './PassageItem';
import { SheetHeading } from './SheetHeading';

const INITIAL_OUTLET_COUNT = 4;
const OUTLET_COUNT_STEP = 25;

function CoverageItem({ coverage, getOutlet }: { coverage: OutletCoverage; getOutlet: GetOutlet }) {
  const now = useNow();
  const { label, color } = STATUS_APPEARANCE[coverage.status];
  if (coverage.status === 'reported' && coverage.passage) {
    return <PassageItem passage={coverage.passage} getOutlet={getOutlet} note={label} noteColor={color} />;
  }
  return (
    <View className="pb-3">
      <OutletLinkRow outlet={getOutlet(coverage.outletId)} note={label} noteColor={color} />
      <Text variant="caption">{explainCoverage(coverage, now)}</Text>
    </View>
  );
}

/** Starts with a few outlets, so that every status is within reach in a widely covered story. */
function CoverageGroup({
  fact,
  status,
  getOutlet,
}: {
  fact: MissingFact;
  status: CoverageStatus;
  getOutlet: GetOutlet;
}) {
  const [visibleCount, setVisibleCount] = useState(INITIAL_OUTLET_COUNT);
  const entries = getCoverageWithStatus(fact, status);
  const hiddenCount = entries.length - visibleCount;
  return (
    <>
      {entries.slice(0, visibleCount).map((coverage) => (
        <CoverageItem key={coverage.outletId} coverage={coverage} getOutlet={getOutlet} />
      ))}
      {hiddenCount > 0 && (
        <TextButton
          label={`${hiddenCount} more marked “${STATUS_APPEARANCE[status].label}”`}
          icon="chevron-down"
          className="-mt-2"
          onPress={() => setVisibleCount(visibleCount + OUTLET_COUNT_STEP)}
        />
      )}
    </>
  );
}

interface FactEvidenceSheetProps {
  storyId: string;
  fact: MissingFact;
  getOutlet: GetOutlet;
  isVisible: boolean;
  onClose: () => void;
}

export function FactEvidenceSheet({ storyId, fact, getOutlet, isVisible, onClose }: FactEvidenceSheetProps) {
  // An empty footer would cut the list off above the screen's edge, as if it ended there.
  const hasCampaigns = useFactCampaigns(storyId, fact.id, fact.omittedBy).length > 0;
  return (
    <Sheet
      label="Evidence"
      isVisible={isVisible}
      onClose={onClose}
      footer={
        hasCampaigns && (
          <AskOutletButton storyId={storyId} factId={fact.id} outletIds={fact.omittedBy} onNavigate={onClose} />
        )
      }
    >
      <SheetHeading overline="Evidence" title={fact.fact} />
      <View>
        {COVERAGE_STATUSES.map((status) => (
          <CoverageGroup key={status} fact={fact} status={status} getOutlet={getOutlet} />
        ))}
      </View>
    </Sheet>
  );
}
