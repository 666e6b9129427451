import { MAX_REPORT_NOTE_LENGTH, PROBLEM_KIND_LABELS, PROBLEM_KINDS, type ProblemKind } from '@elsesaid/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { useReportProblem } from '../../hooks/useStory';
import { showToast } from '../../store/toastStore';
import { SheetHeading } from '../evidence/SheetHeading';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { OptionRow } from '../ui/OptionRow';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';

interface ReportProblemSheetProps {
  storyId: string;
  isVisible: boolean;
  onClose: () => void;
}

/** Closing the sheet keeps what the reader has entered; sending clears it. */
export function ReportProblemSheet({ storyId, isVisible, onClose }: ReportProblemSheetProps) {
  const [kind, setKind] = useState<ProblemKind | null>(null);
  const [note, setNote] = useState('');
  const { sendReport, isSending, errorMessage } = useReportProblem(() => {
    setKind(null);
    setNote('');
    onClose();
    showToast({ message: 'Thank you. An editor will look at it.' });
  });

  return (
    <Sheet
      label="Report a problem"
      isVisible={isVisible}
      onClose={onClose}
      footer={
        <>
          {errorMessage && <ErrorText message={errorMessage} />}
          <Button
            label="Send report"
            disabled={kind === null}
            isLoading={isSending}
            onPress={() => kind && sendReport({ storyId, kind, note })}
          />
        </>
      }
    >
      <SheetHeading overline="Report a problem" title="What did we get wrong?" />
      <View role="radiogroup" aria-label="Problem">
        {PROBLEM_KINDS.map((option) => (
          <OptionRow
            key={option}
            label={PROBLEM_KIND_LABELS[option]}
            isSelected={option === kind}
            onPress={() => setKind(option)}
          />
        ))}
      </View>
      <TextField
        label="Details (optional)"
        hint="Editors won’t see who sent it"
        value={note}
        onChangeText={setNote}
        maxLength={MAX_REPORT_NOTE_LENGTH}
        multiline
        className="min-h-24"
      />
    </Sheet>
  );
}
