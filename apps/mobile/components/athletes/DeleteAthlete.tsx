import { useState } from 'react';
import { ListCard } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { Notice } from '@/components/ui/Notice';
import { ActionRow } from '@/components/ui/Row';
import type { Athlete } from '@/db/schemas';
import { formatCount } from '@/lib/format';
import { useLog, useLogActions } from '@/state/LogProvider';
import { returnToSettings } from '@/components/shell/navigation';

function describeDeletedTests(testCount: number): string {
  if (testCount === 0) return 'This athlete has no tests.';
  return `Their ${formatCount(testCount, 'test')} will be deleted too.`;
}

export function DeleteAthlete({ athlete }: { athlete: Athlete }) {
  const { loadAthleteRecords, deleteAthlete } = useLogActions();
  const isLastAthlete = useLog((state) => state.athletes.every(({ id }) => id === athlete.id));
  const [confirmation, setConfirmation] = useState<{ testCount: number } | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  function reportFailure(error: unknown) {
    console.warn(`Failed to delete athlete ${athlete.id}`, error);
    setHasFailed(true);
  }

  function requestDeletion() {
    setHasFailed(false);
    loadAthleteRecords(athlete.id)
      .then(({ tests }) => setConfirmation({ testCount: tests.length }))
      .catch(reportFailure);
  }

  function confirmDeletion() {
    setConfirmation(null);
    deleteAthlete(athlete.id).then(returnToSettings).catch(reportFailure);
  }

  if (isLastAthlete) {
    return (
      <FieldMessage
        tone="info"
        text="The last athlete cannot be deleted. To start afresh, use “Delete all data” in Settings."
      />
    );
  }
  return (
    <>
      {hasFailed && <Notice tone="error" title="Could not delete this athlete, try again" />}
      <ListCard>
        <ActionRow
          icon="trash-outline"
          color="error"
          title="Delete athlete"
          onPress={requestDeletion}
        />
      </ListCard>
      {confirmation && (
        <Dialog
          title={`Delete ${athlete.name}?`}
          message={`${describeDeletedTests(confirmation.testCount)} This cannot be undone.`}
          confirmLabel="Delete"
          onConfirm={confirmDeletion}
          onCancel={() => setConfirmation(null)}
        />
      )}
    </>
  );
}
