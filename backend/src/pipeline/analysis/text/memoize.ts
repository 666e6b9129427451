/** Caches the result of `compute` for as long as its argument is reachable. */
export function memoize<Key extends object, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const valueByKey = new WeakMap<Key, Value>();
  return (key) => {
    let value = valueByKey.get(key);
    if (value === undefined) {
      value = compute(key);
      valueByKey.set(key, value);
    }
    return value;
  };
}

/** Like `memoize`, for a function of two arguments. */
export function memoizePair<First extends object, Second extends object, Value>(
  compute: (first: First, second: Second) => Value,
): (first: First, second: Second) => Value {
  const getMemoized = memoize((first: First) => memoize((second: Second) => compute(first, second)));
  return (first, second) => getMemoized(first)(second);
}
