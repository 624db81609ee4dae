import type { Diagnostics } from '@/services/diagnostics';

export class FakeDiagnostics implements Diagnostics {
  readonly errors: unknown[] = [];
  readonly timings: { name: string; durationMs: number }[] = [];

  reportError = (error: unknown): void => {
    this.errors.push(error);
  };

  reportTiming = (name: string, durationMs: number): void => {
    this.timings.push({ name, durationMs });
  };
}
