import type en from '../en/conversation';

export default {
  send: 'Enviar',
  copied: 'Copiado',
  tooLong_one: 'Sobra {{count}} carácter',
  tooLong_other: 'Sobran {{count}} caracteres',
  cannotOpen: 'Ninguna app de este dispositivo puede abrirlo',
  refused: 'No enviado: {{reason}}',
  discard: 'Descartar',
} satisfies typeof en;
