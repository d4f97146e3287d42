import { useInForeground } from '@/platform/useInForeground';
import { weekdayOf } from './week';

/** Today's weekday. The tab stays mounted for days, so this looks again whenever the app returns. */
export function useToday(): number {
  useInForeground();
  return weekdayOf(new Date());
}
