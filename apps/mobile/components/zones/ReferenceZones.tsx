import { ZONE_SYSTEMS } from '@millimole/physiology';
import { createManualEntryAction } from '@/components/result/manualEntryAction';
import type { Action } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Segments } from '@/components/ui/Segments';
import type { StepTest } from '@/db/schemas';
import { ZONE_SYSTEM_LABELS } from '@/lib/labels';
import { ZONE_FAILURES } from '@/lib/zones/zoneFailures';
import { buildZoneTable } from '@/lib/zones/zoneTable';
import { useLog, useLogActions } from '@/state/LogProvider';
import { selectResultsByTest } from '@/state/selectors';
import { ZoneList } from './ZoneList';

interface ReferenceZonesProps {
  test: StepTest;
  /** The complete tests of the same sport, newest first. */
  completeTests: readonly StepTest[];
}

/** The zones of the reference `test`, or the reason that it gives none. */
export function ReferenceZones({ test, completeTests }: ReferenceZonesProps) {
  const system = useLog((log) => log.settings.zoneSystem);
  const resultsByTest = useLog(selectResultsByTest);
  const { updateSettings, pinReference } = useLogActions();
  const getResults = ({ id }: StepTest) => resultsByTest[id] ?? {};
  const buildTable = (source: StepTest) => buildZoneTable(system, source, getResults(source));
  const table = buildTable(test);

  function offerLastUsableTest(): Action[] {
    const usableTest = completeTests.find((other) => 'rows' in buildTable(other));
    if (!usableTest) return [];
    return [
      { label: `Use test of ${usableTest.date}`, onPress: () => pinReference(usableTest.id) },
    ];
  }

  return (
    <>
      <Segments
        label="Zone system"
        options={ZONE_SYSTEMS}
        optionLabels={ZONE_SYSTEM_LABELS}
        value={system}
        onChange={(zoneSystem) => updateSettings({ zoneSystem })}
      />
      {'rows' in table ? (
        <ZoneList key={test.id} test={test} results={getResults(test)} table={table} />
      ) : (
        <Notice
          tone="warning"
          title={table.error}
          message={ZONE_FAILURES[table.error].message}
          actions={[
            ...ZONE_FAILURES[table.error].kinds.map((kind) =>
              createManualEntryAction(test.id, kind),
            ),
            ...offerLastUsableTest(),
          ]}
        />
      )}
    </>
  );
}
