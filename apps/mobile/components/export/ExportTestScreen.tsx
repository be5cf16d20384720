import { goBack } from '@/components/shell/navigation';
import { Screen } from '@/components/ui/Screen';
import type { StepTest } from '@/db/schemas';
import { buildTestFile } from '@/lib/export/files';
import type { AthleteLog } from '@/lib/export/types';
import { joinDetails } from '@/lib/format';
import { describeTest } from '@/lib/labels';
import { FormatPicker } from './FormatPicker';

export function ExportTestScreen({ log, test }: { log: AthleteLog; test: StepTest }) {
  const { name } = log.athlete;
  return (
    <Screen title="Export test" subtitle={joinDetails([describeTest(test), name])} onBack={goBack}>
      <FormatPicker
        descriptions={{
          csv: 'The steps of this test, for a spreadsheet',
          json: `This test in full, with the profile of ${name}`,
          markdown: 'A report on this test, to send to a coach',
        }}
        buildFile={(format) => buildTestFile(format, log, test)}
      />
    </Screen>
  );
}
