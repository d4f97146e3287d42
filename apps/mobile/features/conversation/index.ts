export { LinkedText, visit } from './LinkedText';
export { splitAtLinks } from './links';
export { MessageBox } from './MessageBox';
