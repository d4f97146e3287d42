import type en from '../en/grades';

export default {
  title: 'Calificaciones',
} satisfies typeof en;
