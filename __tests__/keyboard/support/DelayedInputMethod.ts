import { FakeInputMethod } from '../../../dev/fakes/FakeInputMethod';
import type {
  InputMethodEvent,
  SurroundingText,
} from '../../../src/platform/inputMethod';
import { flushEvents } from './openKeyboard';

/** A slow app: its events and results arrive, in order, only at `deliverResponses`. */
export class DelayedInputMethod extends FakeInputMethod {
  private readonly responses: (() => void)[] = [];

  subscribe(listener: (event: InputMethodEvent) => void) {
    return super.subscribe(event => this.responses.push(() => listener(event)));
  }

  readText(sessionId: number, maxLength: number) {
    return this.delayResult(super.readText(sessionId, maxLength));
  }

  replaceText(sessionId: number, expected: SurroundingText, text: string) {
    return this.delayResult(super.replaceText(sessionId, expected, text));
  }

  async deliverResponses(count = Infinity) {
    await flushEvents();
    this.responses.splice(0, count).forEach(deliver => deliver());
    await flushEvents();
  }

  private async delayResult<Result>(promise: Promise<Result>) {
    const result = await promise;
    await new Promise<void>(resolve => this.responses.push(resolve));
    return result;
  }
}
