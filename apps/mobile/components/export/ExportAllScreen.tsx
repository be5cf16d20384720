import { goBack } from '@/components/shell/navigation';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { formatIsoDate } from '@/lib/dates';
import { buildAllRecordsFile, buildAthleteFile } from '@/lib/export/files';
import type { AthleteLog, ExportFormat } from '@/lib/export/types';
import { formatCount } from '@/lib/format';
import { useLogActions } from '@/state/LogProvider';
import { FormatPicker } from './FormatPicker';

export function ExportAllScreen({ log }: { log: AthleteLog }) {
  const { loadAllRecords } = useLogActions();
  const hasTests = log.tests.length > 0;
  const testSummary = `${formatCount(log.tests.length, 'test')} by ${log.athlete.name}`;

  async function buildFile(format: ExportFormat) {
    const exportDate = formatIsoDate(new Date());
    return format === 'json'
      ? buildAllRecordsFile(await loadAllRecords(), exportDate)
      : buildAthleteFile(format, log, exportDate);
  }

  return (
    <Screen title="Export all" subtitle="Choose a format to share" onBack={goBack}>
      {!hasTests && (
        <Notice
          tone="info"
          title="No tests yet"
          message={`CSV and Markdown appear here once ${log.athlete.name} has a test.`}
        />
      )}
      <FormatPicker
        descriptions={{
          json: 'Everything on this device: every athlete, test and setting',
          ...(hasTests && {
            csv: `The steps of ${testSummary}, for a spreadsheet`,
            markdown: `A report on ${testSummary}, to send to a coach`,
          }),
        }}
        buildFile={buildFile}
      />
    </Screen>
  );
}
