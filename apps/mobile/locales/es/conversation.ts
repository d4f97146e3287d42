import type en from '../en/conversation';

export default {
  send: 'Enviar',
  copied: 'Copiado',
  tooLong_one: 'Sobra {{count}} carácter',
  tooLong_other: 'Sobran {{count}} caracteres',
  cannotOpen: 'Ninguna app de este dispositivo puede abrirlo',
  refused: 'No enviado: {{reason}}',
  discard: 'Descartar',
  discardTitle: '¿Descartar este texto?',
  discardMessage: 'No se envió y no se podrá recuperar.',
} satisfies typeof en;
