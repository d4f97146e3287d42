import type en from '../en/schedule';

export default {
  title: 'Horario',
} satisfies typeof en;
