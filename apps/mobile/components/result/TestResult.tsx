import { StyleSheet, View } from 'react-native';
import { goBack, openOverride, openTestExport, openZones } from '@/components/shell/navigation';
import { ActionPair } from '@/components/ui/ActionPair';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { FontScaleCap } from '@/components/ui/Text';
import type { StepTest } from '@/db/schemas';
import { describeTest } from '@/lib/labels';
import { listResults } from '@/lib/thresholds';
import { useLog, useLogActions } from '@/state/LogProvider';
import { selectTestResults } from '@/state/selectors';
import { space } from '@/theme';
import { FailureNotice } from './FailureNotice';
import { MethodPicker } from './MethodPicker';
import { ResultChart } from './ResultChart';
import { ResultWarnings } from './ResultWarnings';
import { TestRecord } from './TestRecord';
import { ThresholdTile } from './ThresholdTile';
import { useOutcomeScrolling } from './useOutcomeScrolling';

export function TestResult({ test, reopenTest }: { test: StepTest; reopenTest: () => void }) {
  const results = useLog((log) => selectTestResults(log, test.id));
  const { pinReference } = useLogActions();
  const resultList = listResults(results);
  const scrollViewRef = useOutcomeScrolling(test, results);

  function pinAndOpenZones() {
    pinReference(test.id);
    openZones();
  }

  return (
    <Screen
      title="Test result"
      subtitle={describeTest(test)}
      onBack={goBack}
      scrollViewRef={scrollViewRef}
      headerAction={
        <Button label="Export" variant="secondary" onPress={() => openTestExport(test.id)} />
      }
      footer={
        <ActionPair
          secondary={{ label: 'Edit steps', onPress: reopenTest }}
          primary={{ label: 'Use for zones', onPress: pinAndOpenZones }}
        />
      }
    >
      <FontScaleCap>
        <View style={styles.tiles}>
          {resultList.map((result) => (
            <ThresholdTile key={result.kind} test={test} result={result} />
          ))}
        </View>
      </FontScaleCap>
      {resultList.map(
        (result) =>
          result.error !== null && <FailureNotice key={result.kind} test={test} result={result} />,
      )}
      <ResultWarnings test={test} results={results} reopenTest={reopenTest} />
      <ResultChart test={test} results={results} />
      {resultList.map((result) => (
        <MethodPicker key={result.kind} test={test} result={result} />
      ))}
      <Button
        label="Manual override"
        variant="outline"
        onPress={() => openOverride(test.id, 'LT1')}
      />
      <TestRecord test={test} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: space.sm },
});
