import { sync } from './sync';

export { personalCollections, readPlacements } from './collections';
export { sync } from './sync';

export const personalHandlers = {
  annotations: sync('annotations'),
  slots: sync('slots'),
  subjects: sync('subjects'),
  placements: sync('placements'),
  postViews: sync('postViews'),
  readMarks: sync('readMarks'),
};
