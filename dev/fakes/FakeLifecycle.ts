import type { AppLifecycle, AppState, Unsubscribe } from '@/domain/services';

export class FakeLifecycle implements AppLifecycle {
  private state: AppState = 'active';
  private readonly listeners = new Set<(state: AppState) => void>();

  getState(): AppState {
    return this.state;
  }

  subscribe(onChange: (state: AppState) => void): Unsubscribe {
    this.listeners.add(onChange);
    return () => this.listeners.delete(onChange);
  }

  setState(state: AppState): void {
    this.state = state;
    for (const listener of this.listeners) listener(state);
  }
}
