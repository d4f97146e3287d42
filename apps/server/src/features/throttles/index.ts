export {
  checkGuesses,
  countUse,
  forgetLapsedThrottles,
  limitGuesses,
  type Guesser,
} from './attempts';
export { limitPersonalBytes, limitSending } from './usage';
