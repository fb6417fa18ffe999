import type { Unsubscribe } from '../types/subscription';

export interface Disposable {
  dispose(): void;
}

/** Owns objects and subscriptions, and disposes of them in the reverse order of their addition. */
export class DisposableStore implements Disposable {
  private readonly disposables: Disposable[] = [];

  add<Value extends Disposable>(disposable: Value): Value {
    this.disposables.push(disposable);
    return disposable;
  }

  addSubscription(unsubscribe: Unsubscribe): void {
    this.add({ dispose: unsubscribe });
  }

  readonly dispose = (): void => {
    for (const disposable of this.disposables.splice(0).reverse()) disposable.dispose();
  };
}
