// A category or a plan is never changed in place, so whatever is derived from one can be kept with it.

/** Keeps `compute(object, ...args)` for as long as the object lives. `keyOf` gets the args. */
export function memoizedPer(compute, keyOf = (...args) => args.join(' ')) {
  const kept = new WeakMap();
  return (object, ...args) => {
    if (!kept.has(object)) kept.set(object, new Map());
    const results = kept.get(object);
    const key = keyOf(...args);
    if (!results.has(key)) results.set(key, compute(object, ...args));
    return results.get(key);
  };
}

/** Adds to `object` a property for each of `getters`, worked out when it is first read. */
export function withLazy(object, getters) {
  for (const [name, compute] of Object.entries(getters)) {
    let result;
    Object.defineProperty(object, name, { get: () => (result ??= { value: compute() }).value });
  }
  return object;
}
