import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_RADIUS = 24;

let previousPress = { time: 0, x: NaN, y: NaN };

/**
 * Records a press, and returns true when it came right after the previous one and
 * at the same point. The first tap can open a sheet or shift a row, so the
 * second can land on any control. A press without coordinates, such as a
 * screen reader's, is never a double tap.
 */
const trackPress = (event: GestureResponderEvent | undefined): boolean => {
  const press = {
    time: Date.now(),
    x: event?.nativeEvent.pageX ?? NaN,
    y: event?.nativeEvent.pageY ?? NaN,
  };
  const isDoubleTap =
    Math.abs(press.time - previousPress.time) < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(press.x - previousPress.x, press.y - previousPress.y) <
      DOUBLE_TAP_RADIUS;
  previousPress = press;
  return isDoubleTap;
};

export interface PressProps {
  onPress: () => void;
  /** Set it on every control that records or removes something, or closes what a tap just opened. */
  ignoresDoubleTap?: boolean;
}

export const createPressHandler =
  ({ onPress, ignoresDoubleTap = false }: Partial<PressProps>) =>
  (event?: GestureResponderEvent): void => {
    const isDoubleTap = trackPress(event);
    if (!(isDoubleTap && ignoresDoubleTap)) {
      onPress?.();
    }
  };
