import type { Observable } from '../../src/platform/types';
import { Emitter } from './Emitter';

export class FakeObservable<Value> implements Observable<Value> {
  private readonly changes = new Emitter<Value>();

  constructor(public value: Value) {}

  subscribe(listener: (value: Value) => void): () => void {
    listener(this.value);
    return this.changes.subscribe(listener);
  }

  setValue(value: Value): void {
    this.value = value;
    this.changes.emit(value);
  }
}
