/** The callable protocol encodes `undefined` as `null`, which an optional field's schema refuses. */
export function omitUndefinedFields<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value)) as Value;
}
