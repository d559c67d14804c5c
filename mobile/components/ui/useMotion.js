import { motion } from '@sekka/core/design/tokens.js';
import { cubicBezier, useReducedMotion } from 'react-native-reanimated';

const easeOut = cubicBezier(0.16, 1, 0.3, 1);
const overshoot = cubicBezier(0.34, 1.56, 0.64, 1);

const animation = (from, to, animationDuration, animationTimingFunction = 'ease-out') => ({
  animationName: { from, to },
  animationDuration,
  animationTimingFunction,
});
const scaled = (scale, opacity) => ({ opacity, transform: [{ scale }] });
const lowered = (translateY) => ({ transform: [{ translateY }] });
const forever = { animationIterationCount: 'infinite' };

const animations = {
  fade: animation({ opacity: 0 }, { opacity: 1 }, motion.fade),
  rise: animation(lowered('100%'), lowered('0%'), motion.sheet, easeOut),
  spring: animation(scaled(0.88, 1), scaled(1, 1), motion.sheet, overshoot),
  pulse: { ...animation(scaled(1, 0.5), scaled(2.6, 0), motion.pulse), ...forever },
  breathe: {
    ...animation({ opacity: 1 }, { opacity: 0.45 }, motion.pulse / 2),
    ...forever,
    animationDirection: 'alternate',
  },
};

/** One of the app's motions as a style for an `Animated.View`, or nothing where the phone asks for reduced motion. */
export const useMotion = (name) => (useReducedMotion() ? null : animations[name]);
