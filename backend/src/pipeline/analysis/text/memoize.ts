/** Caches the result of `compute` for as long as its argument is reachable. */
export function memoize<Key extends object, Value extends object | string | number>(
  compute: (key: Key) => Value,
): (key: Key) => Value {
  const valueByKey = new WeakMap<Key, Value>();
  return (key) => {
    const value = valueByKey.get(key) ?? compute(key);
    valueByKey.set(key, value);
    return value;
  };
}
