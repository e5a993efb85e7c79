import { UIManager, type MeasureOnSuccessCallback } from 'react-native';

/**
 * On the phone, `measure` calls back before it returns, and the keys rely on
 * that at each touch. react-native-web defers the callback.
 */
export function emulateSynchronousMeasure(): void {
  Object.assign(UIManager, {
    measure(element: HTMLElement, callback: MeasureOnSuccessCallback): void {
      const { x, y, width, height } = element.getBoundingClientRect();
      callback(element.offsetLeft, element.offsetTop, width, height, x, y);
    },
  });
}
