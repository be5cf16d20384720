import { useState } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { ActionRow } from '@/components/ui/Row';
import { useLogActions } from '@/state/LogProvider';

const CONFIRMATION_WORD = 'DELETE';

function DeleteAllDialog({ onCancel }: { onCancel: () => void }) {
  const { deleteAllData } = useLogActions();
  const [typedText, setTypedText] = useState('');
  const [status, setStatus] = useState<'idle' | 'deleting' | 'failed'>('idle');

  // On success the root layout replaces Settings, and this dialog with it, by Onboarding.
  function confirmDeletion() {
    setStatus('deleting');
    deleteAllData().catch((error: unknown) => {
      console.warn('Failed to delete all data', error);
      setStatus('failed');
    });
  }

  return (
    <Dialog
      title="Delete all data?"
      message="Every athlete, test and setting will be deleted from this device. This cannot be undone."
      confirmLabel="Delete all"
      canConfirm={typedText.trim() === CONFIRMATION_WORD && status !== 'deleting'}
      onConfirm={confirmDeletion}
      onCancel={onCancel}
    >
      <Field
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        hint="In capital letters."
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        value={typedText}
        onChangeText={setTypedText}
      />
      {status === 'failed' && <Notice tone="error" title="Could not delete, try again" />}
    </Dialog>
  );
}

export function DeleteAllData() {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ActionRow
        icon="trash-outline"
        color="error"
        title="Delete all data"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <DeleteAllDialog onCancel={() => setIsConfirming(false)} />}
    </>
  );
}
