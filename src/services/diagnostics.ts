/** Sends anonymous crash and performance events. Its methods never throw or reject. */
export interface Diagnostics {
  /** Sets the route that later errors are reported with, such as `/processes/[processId]`. */
  setRoutePattern: (routePattern: string) => void;
  /** Sends the class and the stack frames of `error`, never its message. */
  reportError: (error: unknown) => void;
  reportTiming: (name: 'launch' | 'sync', durationMs: number) => void;
  /** Resolves when each event reported so far has been delivered or dropped. */
  waitUntilSent: () => Promise<void>;
}
