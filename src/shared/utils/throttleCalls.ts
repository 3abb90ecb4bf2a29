export interface ThrottledCalls {
  call: () => void;
  cancel: () => void;
}

/** Runs `callback` at once, then at most once every `intervalMs`, and always after the last call. */
export function throttleCalls(callback: () => unknown, intervalMs: number): ThrottledCalls {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isCallPending = false;

  function call(): void {
    isCallPending = timer !== undefined;
    if (isCallPending) {
      return;
    }
    timer = setTimeout(() => {
      timer = undefined;
      if (isCallPending) {
        call();
      }
    }, intervalMs);
    callback();
  }

  return { call, cancel: () => clearTimeout(timer) };
}
