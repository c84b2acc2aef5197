import { type ReactNode, useEffect, useRef } from 'react';
import {
  type GestureResponderEvent,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';
import { finger, type Point } from '../state/finger';
import { opacity, TOUCH_TARGET } from '../theme';

interface TappableProps extends Omit<PressableProps, 'style' | 'onPressIn'> {
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** A press by keyboard has none. */
function pointOf(event?: GestureResponderEvent): Point | undefined {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  return x && y ? { x, y } : undefined;
}

function isAt(view: View | null, { x, y }: Point): boolean {
  const box = view?.getBoundingClientRect?.();
  return box !== undefined && box.left <= x && x <= box.right && box.top <= y && y <= box.bottom;
}

/** The base of every control: labelled, large enough for a thumb, visibly pressed, and deaf to a double tap's second half. */
export function Tappable({
  label,
  role = 'button',
  style,
  disabled,
  onPress,
  ...rest
}: TappableProps): ReactNode {
  const view = useRef<View>(null);
  const startedTooSoon = useRef(false);
  // With another label it is another control to the user.
  useEffect(() => finger.watch({ isAt: (point) => isAt(view.current, point) }), [label]);
  useEffect(() => finger.screenChanged());

  // In a browser the shield has stopped such a touch before it gets here.
  function pressIn(event: GestureResponderEvent): void {
    const point = pointOf(event);
    startedTooSoon.current = Platform.OS !== 'web' && point !== undefined && finger.guards(point);
  }

  function press(event: GestureResponderEvent): void {
    const point = pointOf(event);
    if (point && startedTooSoon.current) return;
    if (point) finger.tapped(point);
    onPress?.(event);
  }

  return (
    <Pressable
      ref={view}
      role={role}
      aria-label={label}
      disabled={disabled}
      onPressIn={pressIn}
      onPress={press}
      style={({ pressed }) => [styles.target, pressed && styles.pressed, disabled && styles.disabled, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
