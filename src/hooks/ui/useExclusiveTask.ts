import { useRef, useState } from 'react';

interface ExclusiveTask {
  isRunning: boolean;
  /** Does nothing while an earlier task is running, so that a double tap has one effect. */
  runTask: (task: () => Promise<void>) => Promise<void>;
}

export function useExclusiveTask(): ExclusiveTask {
  const [isRunning, setIsRunning] = useState(false);
  // The second tap can arrive before the state above has rendered.
  const isLocked = useRef(false);

  async function runTask(task: () => Promise<void>): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsRunning(true);
    try {
      await task();
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }

  return { isRunning, runTask };
}
