/**
 * On a phone a worklet does not run as the function that was written. The worklets Babel plugin
 * sends its code as a string, with a copy of each variable that it captures, to a runtime that has
 * only JavaScript's own globals. This does the same, so a test meets the mistakes that a phone would:
 * a helper that is no worklet or is defined too late, or a default parameter that names a constant.
 */
import { createContext, runInContext } from 'node:vm';
import type { FrameJob } from '@/types/camera';

export function asSerialised<State, Findings>(
  job: FrameJob<State, Findings>,
): FrameJob<State, Findings> {
  const runtime = createContext();
  const copies = new Map();

  function copyFunction(original) {
    if (!original.__initData) {
      return () => {
        throw new Error(`${original.name} was called on the camera's thread, but is not a worklet`);
      };
    }
    const rebuilt = runInContext(`(${original.__initData.code})`, runtime);
    return rebuilt.bind({ __closure: copy(original.__closure), _recur: rebuilt });
  }

  function copyObject(original) {
    if (Array.isArray(original)) return original.map(copy);
    if (ArrayBuffer.isView(original)) return structuredClone(original);
    const kind = original.constructor.name;
    if (kind !== 'Object') throw new Error(`A ${kind} can't be copied between threads`);
    return Object.fromEntries(Object.entries(original).map(([key, value]) => [key, copy(value)]));
  }

  function copy(value) {
    if (typeof value === 'object' && value !== null) return copyObject(value);
    if (typeof value !== 'function') return value;
    if (!copies.has(value)) copies.set(value, copyFunction(value));
    return copies.get(value);
  }

  const { start, step } = copy(job);
  return { start, step: (state, frame) => copy(step(state, frame)) };
}
