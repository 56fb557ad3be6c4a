export const INJECTED_FAULT_MESSAGE = 'Injected fault';

/** Counts calls across several objects, and rejects one of them before it takes effect. */
export function createFaultInjector() {
  let remainingCallCount: number | null = null;
  let hasFired = false;

  function shouldFail(): boolean {
    if (remainingCallCount === null) return false;
    remainingCallCount -= 1;
    return remainingCallCount === -1;
  }

  return {
    /** Replaces the named async methods of `target` in place. */
    instrumentMethods<Name extends string>(
      target: Record<NoInfer<Name>, (...parameters: never[]) => Promise<unknown>>,
      methodNames: Name[],
    ): void {
      for (const name of methodNames) {
        const method = target[name];
        target[name] = async (...parameters) => {
          if (!shouldFail()) return method(...parameters);
          hasFired = true;
          throw new Error(INJECTED_FAULT_MESSAGE);
        };
      }
    },
    /** Fails the call at `callIndex`, counted from 0 at this point. */
    scheduleFault(callIndex: number): void {
      remainingCallCount = callIndex;
      hasFired = false;
    },
    /** Returns whether the scheduled fault fired. */
    cancelFault(): boolean {
      remainingCallCount = null;
      return hasFired;
    },
  };
}
