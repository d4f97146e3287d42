import type en from '../en/wall';

export default {
  title: 'Muro de clase',
} satisfies typeof en;
