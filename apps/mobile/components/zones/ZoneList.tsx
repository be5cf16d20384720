import { LactateChartCard } from '@/components/charts/LactateChartCard';
import { ListCard } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useSizeClass } from '@/components/ui/useSizeClass';
import type { StepTest, TestResults } from '@/db/schemas';
import { listFoundThresholds } from '@/lib/thresholds';
import type { ZoneTable } from '@/lib/zones/zoneTable';
import { ReliabilityNotice } from './ReliabilityNotice';
import { ZoneListRow } from './ZoneListRow';

const CHART_HEIGHTS = { compact: 88, regular: 112 };

interface ZoneListProps {
  test: StepTest;
  results: TestResults;
  table: ZoneTable;
}

export function ZoneList({ test, results, table }: ZoneListProps) {
  const sizeClass = useSizeClass();
  return (
    <>
      <ReliabilityNotice test={test} results={results} />
      <LactateChartCard
        height={CHART_HEIGHTS[sizeClass]}
        test={test}
        thresholds={listFoundThresholds(results)}
        bands={table.rows.map(({ zone, color }) => ({ ...zone, color }))}
      />
      <ListCard>
        {table.rows.map((row) => (
          <ZoneListRow key={row.zone.label} test={test} row={row} />
        ))}
      </ListCard>
      {table.notes.map((note) => (
        <Text key={note} variant="small" color="muted">
          {note}
        </Text>
      ))}
      <Text variant="small" color="muted">
        Tap a zone for what the test measured there.
      </Text>
    </>
  );
}
