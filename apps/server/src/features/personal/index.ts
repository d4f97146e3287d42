import { sync } from './sync';

export { readPersonalChanges, readPlacements } from './records';

export const personalHandlers = {
  annotations: sync('annotations'),
  slots: sync('slots'),
  subjects: sync('subjects'),
  placements: sync('placements'),
  postViews: sync('postViews'),
};
