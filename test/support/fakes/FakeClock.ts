import type { Clock, Unsubscribe } from '@/services/system';

interface Timer {
  remainingMs: number;
  fire: () => void;
}

/** Runs in real time, and can be set or advanced. */
export class FakeClock implements Clock {
  private offsetMs = 0;
  private readonly timers = new Set<Timer>();

  getTime = (): number => Date.now() + this.offsetMs;

  startTimer = (callback: () => void, delayMs: number): Unsubscribe => {
    const cancelTimer = (): void => {
      clearTimeout(timeout);
      this.timers.delete(timer);
    };
    const timer: Timer = {
      remainingMs: delayMs,
      fire() {
        cancelTimer();
        callback();
      },
    };
    const timeout = setTimeout(timer.fire, delayMs);
    this.timers.add(timer);
    return cancelTimer;
  };

  /** Changes the time as the user can in the system settings. Timers are not affected. */
  setTime(time: number): void {
    this.offsetMs = time - Date.now();
  }

  /** Advances the time by `durationMs`, and fires the timers that become due. */
  advanceTime(durationMs: number): void {
    this.offsetMs += durationMs;
    for (const timer of [...this.timers]) {
      timer.remainingMs -= durationMs;
      if (timer.remainingMs <= 0) timer.fire();
    }
  }
}
