import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';
import { goBack } from '@/components/shell/navigation';
import { Button } from '@/components/ui/Button';
import { FieldGroup } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { useForm } from '@/components/ui/useForm';
import type { Athlete, TestDetails } from '@/db/schemas';
import { formatIsoDate } from '@/lib/dates';
import { ENTRY_UNIT_LABELS, SPORT_LABELS } from '@/lib/labels';
import { getLastProtocol, getNewTestTexts, parseTestForm } from '@/lib/testForm';
import { ENTRY_UNITS_BY_SPORT, SPORTS } from '@/lib/units';
import { useLog, useLogActions } from '@/state/LogProvider';
import { selectTests } from '@/state/selectors';
import { StepTestGuide } from './StepTestGuide';
import { TestFields } from './TestFields';

export function NewTest({ athlete }: { athlete: Athlete }) {
  const tests = useLog(selectTests);
  const { createTest } = useLogActions();
  const [testId] = useState(() => randomUUID());
  const [today] = useState(() => formatIsoDate(new Date()));
  const [isStorageFull, setIsStorageFull] = useState(false);
  const form = useForm(getNewTestTexts(athlete, tests, today), (texts) =>
    parseTestForm(texts, today),
  );
  const { sport, entryUnit } = form.texts;
  const entryUnits = ENTRY_UNITS_BY_SPORT[sport];

  function saveTest(details: TestDetails) {
    if (createTest(testId, details) === 'storageFull') setIsStorageFull(true);
    else router.replace({ pathname: '/tests/[testId]', params: { testId } });
  }

  return (
    <Screen
      title="New test"
      subtitle={athlete.name}
      onBack={goBack}
      footer={
        isStorageFull ? (
          <Notice
            tone="error"
            title="No room for another test"
            message="This athlete's log is full. Export their tests in Settings, then delete some old ones."
          />
        ) : (
          <Button label="Save" onPress={() => form.submitForm(saveTest)} />
        )
      }
    >
      <StepTestGuide />
      <FieldGroup label="Sport">
        <Segments
          label="Sport"
          options={SPORTS}
          optionLabels={SPORT_LABELS}
          value={sport}
          onChange={(newSport) => form.updateTexts(getLastProtocol(tests, newSport))}
        />
      </FieldGroup>
      {entryUnits.length > 1 && (
        <FieldGroup label="Unit">
          <Segments
            label="Unit"
            options={entryUnits}
            optionLabels={ENTRY_UNIT_LABELS}
            value={entryUnit}
            onChange={(newUnit) => form.updateTexts(getLastProtocol(tests, sport, newUnit))}
          />
        </FieldGroup>
      )}
      <TestFields form={form} maxDate={today} />
    </Screen>
  );
}
