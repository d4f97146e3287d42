import type { haptics as phoneHaptics } from './haptics';

const still = (): void => undefined;

/** Browsers can only buzz the whole device, which is too coarse for a press. */
export const haptics: typeof phoneHaptics = {
  press: still,
  select: still,
  success: still,
  error: still,
};
