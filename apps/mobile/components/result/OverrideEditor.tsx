import { useEffect, useState } from 'react';
import { KeypadChart } from '@/components/keypad/KeypadChart';
import type { PanelMessage } from '@/components/keypad/KeypadPanel';
import { KeypadScreen } from '@/components/keypad/KeypadScreen';
import { goBack } from '@/components/shell/navigation';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { Segments } from '@/components/ui/Segments';
import { THRESHOLD_KINDS, type StepTest, type ThresholdKind } from '@/db/schemas';
import { describeTest } from '@/lib/labels';
import { useLog, useLogActions } from '@/state/LogProvider';
import { selectTestResults } from '@/state/selectors';
import { useOverrideForm } from './useOverrideForm';

const OUTSIDE_TEST_MESSAGE: PanelMessage = {
  tone: 'info',
  text: 'Outside the tested range. For heart-rate zones, type the heart rate there too.',
};

interface OverrideEditorProps {
  test: StepTest;
  initialKind: ThresholdKind;
}

export function OverrideEditor({ test, initialKind }: OverrideEditorProps) {
  const results = useLog((log) => selectTestResults(log, test.id));
  const { setOverride } = useLogActions();
  const [shownKind, setShownKind] = useState(initialKind);
  const [isSaved, setIsSaved] = useState(false);
  const lt1Form = useOverrideForm(test, results.LT1);
  const lt2Form = useOverrideForm(test, results.LT2);
  const forms = { LT1: lt1Form, LT2: lt2Form };
  const form = forms[shownKind];
  const changedKinds = THRESHOLD_KINDS.filter((kind) => forms[kind].isChanged);
  const kindsToSave = changedKinds.length > 0 ? changedKinds : [shownKind];
  const thresholds = THRESHOLD_KINDS.flatMap((kind) => {
    const { previewIntensity: intensity, isChanged } = forms[kind];
    const manual = isChanged || results[kind]?.manual === true;
    return intensity === null ? [] : { kind, intensity, manual };
  });

  // An effect, so that a double tap on Save closes one screen.
  useEffect(() => {
    if (isSaved) goBack();
  }, [isSaved]);

  function saveOverrides() {
    const overrides = [];
    for (const kind of kindsToSave) {
      const { result, sendEvent } = forms[kind];
      if ('errors' in result) {
        setShownKind(kind);
        sendEvent({ type: 'validationFailed' });
        return;
      }
      overrides.push({ kind, value: result.value });
    }
    for (const { kind, value } of overrides) setOverride(test.id, kind, value);
    setIsSaved(true);
  }

  return (
    <KeypadScreen
      header={{ title: 'Manual override', subtitle: describeTest(test), onBack: goBack }}
      config={form.config}
      state={form.state}
      sendEvent={form.sendEvent}
      readOnlyTexts={form.readOnlyTexts}
      message={form.isOutsideTest ? OUTSIDE_TEST_MESSAGE : undefined}
      submitLabel={`Save ${kindsToSave.join(' and ')}`}
      onSubmit={saveOverrides}
    >
      <Segments
        label="Threshold"
        options={THRESHOLD_KINDS}
        optionLabels={{ LT1: 'LT1', LT2: 'LT2' }}
        value={shownKind}
        onChange={setShownKind}
      />
      <KeypadChart data={{ test, thresholds }} />
      <DiscardGuard hasUnsavedChanges={changedKinds.length > 0 && !isSaved} />
    </KeypadScreen>
  );
}
