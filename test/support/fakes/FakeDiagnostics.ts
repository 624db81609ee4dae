import type { Diagnostics } from '@/services/diagnostics';

export class FakeDiagnostics implements Diagnostics {
  readonly errors: unknown[] = [];
  readonly timings: { name: string; durationMs: number }[] = [];
  routePattern: string | null = null;

  setRoutePattern = (routePattern: string): void => {
    this.routePattern = routePattern;
  };

  reportError = (error: unknown): void => {
    this.errors.push(error);
  };

  reportTiming = (name: string, durationMs: number): void => {
    this.timings.push({ name, durationMs });
  };

  waitUntilSent = (): Promise<void> => Promise.resolve();
}
