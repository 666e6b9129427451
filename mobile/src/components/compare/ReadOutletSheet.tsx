import type { Analysis } from '@elsesaid/domain';
import { View } from 'react-native';
import { SheetHeading } from '../evidence/SheetHeading';
import { OptionRow } from '../ui/OptionRow';
import { OutletMark } from '../ui/OutletMark';
import { Sheet } from '../ui/Sheet';

interface ReadOutletSheetProps {
  analysis: Analysis;
  outletId: string | null;
  onChange: (outletId: string | null) => void;
  isVisible: boolean;
  onClose: () => void;
}

/** Chooses the outlet of the "I read" filter. */
export function ReadOutletSheet({ analysis, outletId, onChange, isVisible, onClose }: ReadOutletSheetProps) {
  const frames = [...analysis.frames].sort((first, second) => first.outlet.localeCompare(second.outlet));

  function selectOutlet(selectedId: string | null) {
    onChange(selectedId);
    onClose();
  }

  return (
    <Sheet label="Choose an outlet" isVisible={isVisible} onClose={onClose}>
      <SheetHeading overline="I read" title="See what one outlet left out" />
      <View role="radiogroup" aria-label="Outlet">
        <OptionRow label="Any outlet" isSelected={outletId === null} onPress={() => selectOutlet(null)} />
        {frames.map((frame) => {
          const omittedCount = analysis.missingFacts.filter((fact) => fact.omittedBy.includes(frame.outletId)).length;
          return (
            <OptionRow
              key={frame.outletId}
              label={frame.outlet}
              detail={omittedCount > 0 ? `${omittedCount} left out` : undefined}
              leading={<OutletMark outlet={{ id: frame.outletId, name: frame.outlet }} />}
              isSelected={frame.outletId === outletId}
              onPress={() => selectOutlet(frame.outletId)}
            />
          );
        })}
      </View>
    </Sheet>
  );
}
