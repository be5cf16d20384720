import attempt from 'lodash/attempt';
import * as v from 'valibot';
import { FORMAT_VERSION } from './schemas';

export class NewerFormatError extends Error {
  constructor(key: string, version: number) {
    super(`Key ${key} has format version ${version}; the newest supported is ${FORMAT_VERSION}`);
    this.name = 'NewerFormatError';
  }
}

export interface ParsedValue<T> {
  records: T[];
  /** Entries that are not loaded. Every later write of the key includes them unchanged. */
  skippedEntries: unknown[];
}

export interface RecordRules<T> {
  /** Must not transform its input: the parsed object is used, so that unknown fields survive. */
  schema: v.GenericSchema<T>;
  /** A record is skipped when an earlier one has the same id. */
  getId(record: T): string;
}

const versionedSchema = v.object({ version: v.number() });
const envelopeSchema = v.object({
  version: v.literal(FORMAT_VERSION),
  records: v.array(v.unknown()),
});

/** A `text` that is not an envelope becomes one string entry, which fails every record schema. */
function parseEntries(key: string, text: string): unknown[] {
  const value = attempt((): unknown => JSON.parse(text));
  if (v.is(versionedSchema, value) && value.version > FORMAT_VERSION) {
    throw new NewerFormatError(key, value.version);
  }
  return v.is(envelopeSchema, value) ? value.records : [text];
}

/** Splits the stored `text` of `key` into valid records and the rest. Throws `NewerFormatError`. */
export function parseValue<T>(
  key: string,
  text: string | null,
  { schema, getId }: RecordRules<T>,
): ParsedValue<T> {
  const recordsById = new Map<string, T>();
  const skippedEntries: unknown[] = [];
  const entries = text === null ? [] : parseEntries(key, text);
  entries.forEach((entry, index) => {
    if (v.is(schema, entry) && !recordsById.has(getId(entry))) {
      recordsById.set(getId(entry), entry);
    } else {
      // Parser and schema messages quote their input, so they would log names and readings.
      console.warn(`Skipped the unreadable record at index ${index} of key ${key}`);
      skippedEntries.push(entry);
    }
  });
  return { records: [...recordsById.values()], skippedEntries };
}
