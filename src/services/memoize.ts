/**
 * Returns a getter that calls `create` once for each owner. With a session as the owner, the value
 * lives exactly as long as that session, so no feature has to reset its state at sign-out.
 */
export function memoizeByObject<Owner extends object, Value extends object>(
  create: (owner: Owner) => Value,
): (owner: Owner) => Value {
  const values = new WeakMap<Owner, Value>();
  return owner => {
    const value = values.get(owner) ?? create(owner);
    values.set(owner, value);
    return value;
  };
}
