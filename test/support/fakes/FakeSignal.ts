import type { Unsubscribe } from '@/services/system';

/** A boolean system state that notifies its subscribers, such as connectivity or being in the foreground. */
export class FakeSignal {
  value = true;
  private readonly listeners = new Set<(value: boolean) => void>();

  subscribe = (listener: (value: boolean) => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  setValue(value: boolean): void {
    this.value = value;
    for (const listener of this.listeners) listener(value);
  }
}
