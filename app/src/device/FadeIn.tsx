import { type ReactNode, useEffect, useState } from 'react';
import { Animated, type ViewProps } from 'react-native';
import { FADE_MS } from '../theme';
import { useReducedMotion } from './motion';

/** A view that fades in as it appears. */
export function FadeIn({ style, ...view }: ViewProps): ReactNode {
  const reduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(reduced ? 1 : 0));
  useEffect(() => {
    const fade = Animated.timing(opacity, { toValue: 1, duration: FADE_MS, useNativeDriver: true });
    fade.start();
    return () => fade.stop();
  }, [opacity]);
  return <Animated.View style={[style, { opacity }]} {...view} />;
}
