import type en from '../en/reader';

export default {
  title: 'Lector',
} satisfies typeof en;
