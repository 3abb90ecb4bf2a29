/** Returns the fields of `values` that differ from `initialValues`. Fields must be JSON values. */
export function pickChangedFields<Values extends object>(
  initialValues: Values,
  values: Values,
): Partial<Values> {
  const changedEntries = Object.entries(values).filter(
    ([key, value]) => JSON.stringify(value) !== JSON.stringify(initialValues[key as keyof Values]),
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
