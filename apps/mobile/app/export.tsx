import { useLocalSearchParams } from 'expo-router';
import { ExportAllScreen } from '@/components/export/ExportAllScreen';
import { ExportTestScreen } from '@/components/export/ExportTestScreen';
import { TestPickerScreen } from '@/components/export/TestPickerScreen';
import { useAthleteLog } from '@/components/export/useAthleteLog';
import { NotFound } from '@/components/shell/NotFound';

/** `?testId=…` exports that test, `?scope=single` asks for a test, and no parameter exports all. */
export default function ExportRoute() {
  const { testId, scope } = useLocalSearchParams<{ testId?: string; scope?: string }>();
  const log = useAthleteLog();
  if (!log) return null;

  if (testId === undefined) {
    return scope === 'single' ? <TestPickerScreen log={log} /> : <ExportAllScreen log={log} />;
  }
  const test = log.tests.find(({ id }) => id === testId);
  if (!test) {
    return (
      <NotFound
        title="Test not found"
        message="It may have been deleted, or belong to another athlete."
      />
    );
  }
  return <ExportTestScreen log={log} test={test} />;
}
