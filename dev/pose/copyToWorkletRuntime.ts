import { createContext, runInContext } from 'node:vm';

interface CompiledWorklet {
  __initData: { code: string };
  __closure: object;
}

/**
 * Rebuilds a Babel-compiled worklet from its source text in an empty JavaScript context, as
 * react-native-worklets does on a frame thread. `hostValues` cross by reference, like native objects.
 */
export function copyToWorkletRuntime<Worklet>(worklet: Worklet, hostValues: readonly unknown[]): Worklet {
  const context = createContext({ performance });

  function copyValue(value: unknown, name: string): unknown {
    if (value === undefined) throw new Error(`${name} was not yet defined when a worklet captured it.`);
    if (hostValues.includes(value) || value !== Object(value)) return value;
    if (Array.isArray(value)) return value.map((element) => copyValue(element, name));
    if (typeof value !== 'function') {
      return Object.fromEntries(
        Object.entries(value as object).map(([key, property]) => [key, copyValue(property, key)]),
      );
    }
    if ('__initData' in value) {
      const { __initData, __closure } = value as unknown as CompiledWorklet;
      return runInContext(`(${__initData.code}\n)`, context).bind({ __closure: copyValue(__closure, name) });
    }
    const rejectCall = (): never => {
      throw new Error(`${name} is not a worklet, and was called on the worklet runtime.`);
    };
    return Object.assign(rejectCall, { remoteFunction: value });
  }

  return copyValue(worklet, 'worklet') as Worklet;
}
