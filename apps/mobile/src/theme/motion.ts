/** Reanimated skips each of these when the system asks for reduced motion. */
export const springs = {
  press: { stiffness: 350, damping: 24, mass: 0.5 },
  slide: { stiffness: 500, damping: 32, mass: 0.25 },
  enter: { stiffness: 380, damping: 30, mass: 0.6, overshootClamping: true },
}

export const PRESSED_SCALE = 0.97
