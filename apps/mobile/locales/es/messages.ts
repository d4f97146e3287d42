import type en from '../en/messages';

export default {
  title: 'Mensajes',
} satisfies typeof en;
