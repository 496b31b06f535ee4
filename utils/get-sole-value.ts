/** Returns the value that all of `values` share, or null when there is none or they differ. */
export function getSoleValue<Value>(values: Value[]): Value | null {
  const [value = null, ...otherValues] = new Set(values);
  return otherValues.length === 0 ? value : null;
}
