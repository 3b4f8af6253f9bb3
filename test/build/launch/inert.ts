/** An object with these members, and with any other that is asked for, which does nothing. */
export function inert(members = {}) {
  return new Proxy(members, {
    get(target, name) {
      if (name in target || name === 'then' || typeof name === 'symbol') return target[name];
      return (target[name] = name.endsWith('Async') ? async () => null : inertFunction());
    },
  });
}

// Not an arrow function, because a library may extend it as a class.
const inertFunction = () =>
  inert(function () {
    return inert();
  });

/** Native modules by name. Each exists and is inert, unless it is listed here as null. */
export const nativeModules = (listed) =>
  new Proxy(listed, { get: (_, name) => (listed[name] === null ? null : inert(listed[name])) });
