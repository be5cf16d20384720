import { useLocalSearchParams } from 'expo-router';
import { ExportAllScreen } from '@/components/export/ExportAllScreen';
import { ExportTestScreen } from '@/components/export/ExportTestScreen';
import { TestPickerScreen } from '@/components/export/TestPickerScreen';
import { useAthleteLog } from '@/components/export/useAthleteLog';
import { TestRoute } from '@/components/shell/TestRoute';

/** `?testId=…` exports that test, `?scope=single` asks for a test, and anything else exports all. */
export default function ExportRoute() {
  const { testId, scope } = useLocalSearchParams<{ testId?: string; scope?: string }>();
  const log = useAthleteLog();
  if (!log) return null;
  if (testId !== undefined) {
    return <TestRoute>{(test) => <ExportTestScreen log={log} test={test} />}</TestRoute>;
  }
  return scope === 'single' ? <TestPickerScreen log={log} /> : <ExportAllScreen log={log} />;
}
