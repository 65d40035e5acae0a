import type { Unsubscribe } from '@fernmile/mobile/src/shared/ports';

export class Listeners<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  addListener(listener: (value: Value) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  emitValue(value: Value): void {
    for (const listener of this.listeners) listener(value);
  }
}
