import type { Analysis } from '@elsesaid/domain';
import { useMemo } from 'react';
import { SheetHeading } from '../evidence/SheetHeading';
import { OptionRow } from '../ui/OptionRow';
import { OutletMark } from '../ui/OutletMark';
import { ListSheet } from '../ui/Sheet';

interface OutletOption {
  /** Null for "Any outlet". */
  id: string | null;
  name: string;
  omittedCount: number;
}

function listOutletOptions({ frames, missingFacts }: Analysis): OutletOption[] {
  const collator = new Intl.Collator('en');
  const options = frames
    .map(({ outletId, outlet }) => ({
      id: outletId,
      name: outlet,
      omittedCount: missingFacts.filter((fact) => fact.omittedBy.includes(outletId)).length,
    }))
    .sort((first, second) => collator.compare(first.name, second.name));
  return [{ id: null, name: 'Any outlet', omittedCount: 0 }, ...options];
}

interface ReadOutletSheetProps {
  analysis: Analysis;
  outletId: string | null;
  onChange: (outletId: string | null) => void;
  isVisible: boolean;
  onClose: () => void;
}

/** Chooses the outlet of the "I read" filter. */
export function ReadOutletSheet({ analysis, outletId, onChange, isVisible, onClose }: ReadOutletSheetProps) {
  const options = useMemo(() => listOutletOptions(analysis), [analysis]);
  return (
    <ListSheet
      label="Choose an outlet"
      isVisible={isVisible}
      onClose={onClose}
      heading={<SheetHeading overline="I read" title="See what one outlet left out" />}
      role="radiogroup"
      items={options}
      renderItem={({ id, name, omittedCount }) => (
        <OptionRow
          label={name}
          detail={omittedCount > 0 ? `${omittedCount} left out` : undefined}
          leading={id !== null && <OutletMark outlet={{ id, name }} />}
          isSelected={id === outletId}
          onPress={() => {
            onChange(id);
            onClose();
          }}
        />
      )}
    />
  );
}
