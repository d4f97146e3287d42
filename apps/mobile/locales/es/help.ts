import type en from '../en/help';

export default {
  title: 'Ayuda',
} satisfies typeof en;
