export type ParseResult<Value> = { value: Value } | { error: string };

export type FormResult<Value, Name extends PropertyKey> =
  | { value: Value }
  | { errors: Partial<Record<Name, string>> };

/** Gives every field's value, or the error of each field that has one. */
export function combineFields<Value extends object>(fields: {
  [Name in keyof Value]: ParseResult<Value[Name]>;
}): FormResult<Value, keyof Value> {
  const value: Partial<Value> = {};
  const errors: Partial<Record<keyof Value, string>> = {};
  for (const name of Object.keys(fields) as (keyof Value)[]) {
    const field: ParseResult<Value[keyof Value]> = fields[name];
    if ('error' in field) errors[name] = field.error;
    else value[name] = field.value;
  }
  return Object.keys(errors).length > 0 ? { errors } : { value: value as Value };
}

export function getValueOrNull<Value>(result: ParseResult<Value>): Value | null {
  return 'value' in result ? result.value : null;
}
