import { openNewTest } from '@/components/shell/navigation';
import { Button } from '@/components/ui/Button';

export function StartTestButton() {
  return <Button label="Start a step test" icon="add" onPress={openNewTest} />;
}
