import type en from '../en/library';

export default {
  title: 'Biblioteca',
} satisfies typeof en;
