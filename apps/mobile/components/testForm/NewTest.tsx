import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { goBack, replaceWithTest } from '@/components/shell/navigation';
import { Button } from '@/components/ui/Button';
import { FieldGroup } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { useForm } from '@/components/ui/useForm';
import type { Athlete, TestDetails } from '@/db/schemas';
import { ENTRY_UNIT_LABELS, SPORT_LABELS } from '@/lib/labels';
import { getNewTestTexts, parseTestForm, type TestFormTexts } from '@/lib/testForm';
import { ENTRY_UNITS_BY_SPORT, SPORTS } from '@/lib/units';
import { useLog, useLogActions } from '@/state/LogProvider';
import { selectTests } from '@/state/selectors';
import { StepTestGuide } from './StepTestGuide';
import { TestFields } from './TestFields';
import { useToday } from './useToday';

export function NewTest({ athlete }: { athlete: Athlete }) {
  const tests = useLog(selectTests);
  const { createTest } = useLogActions();
  const [testId] = useState(() => randomUUID());
  const today = useToday();
  const [isStorageFull, setIsStorageFull] = useState(false);
  const getDefaultTexts = (edits: Partial<TestFormTexts>) =>
    getNewTestTexts(athlete, tests, today, edits);
  const form = useForm(getDefaultTexts, (texts) => parseTestForm(texts, today));
  const { sport, entryUnit } = form.texts;
  const entryUnits = ENTRY_UNITS_BY_SPORT[sport];

  function saveTest(details: TestDetails) {
    if (createTest(testId, details) === 'storageFull') setIsStorageFull(true);
    else replaceWithTest(testId);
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
          onChange={(newSport) =>
            form.updateTexts({
              sport: newSport,
              entryUnit: getDefaultTexts({ sport: newSport }).entryUnit,
            })
          }
        />
      </FieldGroup>
      {entryUnits.length > 1 && (
        <FieldGroup label="Unit">
          <Segments
            label="Unit"
            options={entryUnits}
            optionLabels={ENTRY_UNIT_LABELS}
            value={entryUnit}
            onChange={(newUnit) => form.updateTexts({ entryUnit: newUnit })}
          />
        </FieldGroup>
      )}
      <TestFields form={form} maxDate={today} />
    </Screen>
  );
}
