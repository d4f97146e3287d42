export { Ago } from './Ago';
export { copyWords } from './copyWords';
export { DeliveryLine } from './DeliveryLine';
export { foldedStart } from './fold';
export { FoldedText } from './FoldedText';
export { LinkedText } from './LinkedText';
export { MessageBox } from './MessageBox';
export { StrandedText } from './StrandedText';
