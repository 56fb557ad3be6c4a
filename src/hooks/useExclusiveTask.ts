import { useRef, useState } from 'react';

/** Runs one task at a time: while one is pending, `runTask` starts no other and resolves to null. */
export function useExclusiveTask<TaskName extends string>() {
  const isLocked = useRef(false);
  const [pendingTask, setPendingTask] = useState<TaskName | null>(null);

  async function runTask<Value>(name: TaskName, task: () => Promise<Value>): Promise<Value | null> {
    if (isLocked.current) return null;
    isLocked.current = true;
    setPendingTask(name);
    try {
      return await task();
    } finally {
      isLocked.current = false;
      setPendingTask(null);
    }
  }

  return { runTask, pendingTask };
}
