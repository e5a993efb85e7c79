import type { PointerEvent as ReactPointerEvent } from 'react';

function dispatchTouch(
  type: 'touchstart' | 'touchmove' | 'touchend',
  target: EventTarget,
  { pageX, pageY, clientX, clientY }: PointerEvent,
): void {
  const touch = { identifier: 0, target, pageX, pageY, clientX, clientY };
  target.dispatchEvent(
    Object.assign(new Event(type, { bubbles: true, cancelable: true }), {
      changedTouches: [touch],
      touches: type === 'touchend' ? [] : [touch],
    }),
  );
}

/** Replays a mouse drag as a touch, the only input that the keys listen to. */
export function emulateTouch({ nativeEvent, target }: ReactPointerEvent): void {
  if (nativeEvent.pointerType !== 'mouse') {
    return;
  }
  const drag = new AbortController();
  const options = { signal: drag.signal };
  dispatchTouch('touchstart', target, nativeEvent);
  addEventListener(
    'pointermove',
    event => dispatchTouch('touchmove', target, event),
    options,
  );
  addEventListener(
    'pointerup',
    event => {
      drag.abort();
      dispatchTouch('touchend', target, event);
    },
    options,
  );
}
