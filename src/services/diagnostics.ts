/** Sends anonymous crash and performance events. Its methods never throw. */
export interface Diagnostics {
  /** Sends the class and the stack frames of `error`, never its message. */
  reportError: (error: unknown, routePattern?: string) => void;
  reportTiming: (name: 'launch' | 'sync', durationMs: number) => void;
}
