import sumBy from 'lodash/sumBy';
import { FORMAT_VERSION } from './schemas';

interface SerializedEntry {
  text: string;
  byteCount: number;
}

const ENVELOPE_START = `{"version":${FORMAT_VERSION},"records":[`;
const ENVELOPE_END = ']}';

/** Records are immutable, so saving a step serializes one test and reuses the others' text. */
const cache = new WeakMap<object, SerializedEntry>();

/** Each half of a surrogate pair counts as two bytes. JSON text has no lone surrogates. */
function countUtf8Bytes(text: string): number {
  const secondByteCount = text.match(/[\u0080-\uffff]/g)?.length ?? 0;
  const thirdByteCount = text.match(/[\u0800-\ud7ff\ue000-\uffff]/g)?.length ?? 0;
  return text.length + secondByteCount + thirdByteCount;
}

function serializeEntry(entry: unknown): SerializedEntry {
  const text = JSON.stringify(entry);
  return { text, byteCount: countUtf8Bytes(text) };
}

function getSerializedEntry(entry: unknown): SerializedEntry {
  if (typeof entry !== 'object' || entry === null) return serializeEntry(entry);
  const serialized = cache.get(entry) ?? serializeEntry(entry);
  cache.set(entry, serialized);
  return serialized;
}

/** Equals `JSON.stringify({ version: FORMAT_VERSION, records: entries })`. */
export function serializeValue(entries: readonly unknown[]): string {
  const texts = entries.map((entry) => getSerializedEntry(entry).text);
  return ENVELOPE_START + texts.join(',') + ENVELOPE_END;
}

/** Returns the UTF-8 length of `serializeValue(entries)`. */
export function countValueBytes(entries: readonly unknown[]): number {
  const separatorCount = Math.max(entries.length - 1, 0);
  const entryByteCount = sumBy(entries, (entry) => getSerializedEntry(entry).byteCount);
  return ENVELOPE_START.length + entryByteCount + separatorCount + ENVELOPE_END.length;
}
