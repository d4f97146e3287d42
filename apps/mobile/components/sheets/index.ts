// Apart from the other modals, so that the sign-in screen needs no gesture or animation library.
export { Sheet } from './Sheet';
export { SheetHost } from './SheetHost';
