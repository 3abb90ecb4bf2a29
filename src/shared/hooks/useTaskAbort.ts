import { useEffect, useRef } from 'react';

export interface TaskAbort {
  /** Returns the signal of a new task, and aborts the previous one. */
  createSignal: () => AbortSignal;
  abort: () => void;
}

/** Controls one long task at a time, and aborts it on unmount. */
export function useTaskAbort(): TaskAbort {
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function abort(): void {
    controllerRef.current?.abort();
  }

  function createSignal(): AbortSignal {
    abort();
    controllerRef.current = new AbortController();
    return controllerRef.current.signal;
  }

  return { createSignal, abort };
}
