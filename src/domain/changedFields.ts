/** Returns the fields of `next` whose primitive values differ from `previous`, or all if it is undefined. */
export function getChangedFields<Fields extends object>(
  previous: Partial<NoInfer<Fields>> | undefined,
  next: Fields,
): Partial<Fields> {
  const changedEntries = Object.entries(next).filter(
    ([field, value]) => value !== previous?.[field as keyof Fields],
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}
