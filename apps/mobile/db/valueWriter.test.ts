import { expect, it, vi } from 'vitest';
import { createMemoryStorage } from '../../../test/memoryStorage';
import { countValueBytes, serializeValue } from './serializeValue';
import { createValueWriter, MAX_VALUE_BYTES } from './valueWriter';

function createWriter() {
  const storage = createMemoryStorage();
  return { writer: createValueWriter(storage), set: vi.spyOn(storage, 'set') };
}

it('does not write records that equal the stored ones', async () => {
  const { writer, set } = createWriter();
  writer.trackValue('key', { records: [{ id: 1 }], skippedEntries: [] });
  await writer.writeValue('key', [{ id: 1 }]);
  expect(set).not.toHaveBeenCalled();
});

it('writes the earlier records again after a rejected write, which may have been applied', async () => {
  const { writer, set } = createWriter();
  writer.trackValue('key', { records: [{ id: 1 }], skippedEntries: [] });
  set.mockRejectedValueOnce(new Error('Write failed'));
  await expect(writer.writeValue('key', [{ id: 2 }])).rejects.toThrow('Write failed');
  await writer.writeValue('key', [{ id: 1 }]);
  expect(set).toHaveBeenLastCalledWith('key', serializeValue([{ id: 1 }]));
});

it('writes a value one byte below the limit', async () => {
  const { writer, set } = createWriter();
  const text = 'a'.repeat(MAX_VALUE_BYTES - 1 - countValueBytes([{ text: '' }]));
  await writer.writeValue('key', [{ text }]);
  expect(set).toHaveBeenCalledOnce();
});

it('rejects a value that is over the limit in bytes and under it in characters', async () => {
  const { writer, set } = createWriter();
  const text = 'é'.repeat(MAX_VALUE_BYTES / 2);
  await expect(writer.writeValue('key', [{ text }])).rejects.toThrow(RangeError);
  expect(set).not.toHaveBeenCalled();
});
