import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { goBack, openOverride, openTestDetails } from '@/components/shell/navigation';
import { ActionPair } from '@/components/ui/ActionPair';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ActionRow } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { THRESHOLD_KINDS, type StepTest } from '@/db/schemas';
import { formatLactate, joinDetails } from '@/lib/format';
import { describeTest } from '@/lib/labels';
import { areThresholdsReversed } from '@/lib/thresholds';
import { useLog, useLogActions } from '@/state/LogProvider';
import { selectTestResults } from '@/state/selectors';
import { space } from '@/theme';
import { FailureNotice } from './FailureNotice';
import { MethodPicker } from './MethodPicker';
import { ResultChart } from './ResultChart';
import { ResultWarnings } from './ResultWarnings';
import { ThresholdTile } from './ThresholdTile';

export function TestResult({ test, reopenTest }: { test: StepTest; reopenTest: () => void }) {
  const results = useLog((log) => selectTestResults(log, test.id));
  const { pinReference } = useLogActions();
  const resultList = THRESHOLD_KINDS.flatMap((kind) => results[kind] ?? []);

  // Overrides and methods are chosen at the foot of the screen, but their outcome shows at the top.
  const scrollViewRef = useRef<ScrollView>(null);
  useFocusEffect(
    useCallback(() => {
      const needsAttention =
        areThresholdsReversed(test, results) ||
        Object.values(results).some(({ manual, error }) => manual || error !== null);
      if (needsAttention) scrollViewRef.current?.scrollTo({ y: 0 });
    }, [test, results]),
  );

  function pinAndOpenZones() {
    pinReference(test.id);
    router.dismissTo('/zones');
  }

  return (
    <Screen
      title="Test result"
      subtitle={describeTest(test)}
      onBack={goBack}
      scrollViewRef={scrollViewRef}
      headerAction={
        <Button
          label="Export"
          variant="secondary"
          onPress={() => router.navigate({ pathname: '/export', params: { testId: test.id } })}
        />
      }
      footer={
        <ActionPair
          secondary={{ label: 'Edit steps', onPress: reopenTest }}
          primary={{ label: 'Use for zones', onPress: pinAndOpenZones }}
        />
      }
    >
      <View style={styles.tiles}>
        {resultList.map((result) => (
          <ThresholdTile key={result.kind} test={test} result={result} />
        ))}
      </View>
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
      <ListCard>
        <ActionRow
          icon="document-text-outline"
          title="Details and notes"
          detail={joinDetails([
            `${test.stepMinutes} min steps`,
            test.restingLactate !== null && `resting ${formatLactate(test.restingLactate)}`,
            test.notes,
          ])}
          onPress={() => openTestDetails(test.id)}
        />
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: space.sm },
});
