import { openTest } from '@/components/shell/navigation';
import { Notice } from '@/components/ui/Notice';
import type { ZoneReference } from '@/lib/zones/reference';
import { useLogActions } from '@/state/LogProvider';

/** Says when the pinned test is being edited, or is no longer the latest. */
export function PinNotice({ reference }: { reference: ZoneReference }) {
  const { unpinReference } = useLogActions();
  const { pinnedTest, sport } = reference;
  const latestTest = reference.completeTests[0];
  if (pinnedTest?.status === 'draft') {
    return (
      <Notice
        tone="info"
        title="The pinned test is being edited"
        message={`The zones of ${pinnedTest.date} return when you finish it.`}
        actions={[{ label: 'Open that test', onPress: () => openTest(pinnedTest.id) }]}
      />
    );
  }
  if (!pinnedTest || !latestTest || latestTest === pinnedTest) return null;
  return (
    <Notice
      tone="info"
      title={`Newer test:\n${latestTest.date}`}
      actions={[{ label: 'Use newer', onPress: () => unpinReference(sport) }]}
    />
  );
}
