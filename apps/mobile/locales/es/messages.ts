import type en from '../en/messages';

export default {
  title: 'Mensajes',
  subline: 'Conversaciones privadas',
  unread_one: '{{count}} mensaje sin leer',
  unread_other: '{{count}} mensajes sin leer',
  newMessage: 'Nuevo mensaje',
  deletedAccount: 'Cuenta eliminada',
  you: 'Tú',
  yours: 'Tú: {{text}}',
  draft: 'Borrador: {{text}}',
  today: 'Hoy',
  yesterday: 'Ayer',
  stranded: 'Tu mensaje sin enviar',
  notSent: 'Un mensaje no se envió',
  field: 'Mensaje',
  readOnly: 'Ya no hay un grupo en común: puedes leer esta conversación, pero no escribir en ella.',
  empty: {
    title: 'Aún no hay mensajes',
    student: 'Pregunta algo a un docente en privado.',
    teacher: 'Escribe en privado a cualquier miembro de tus grupos.',
  },
  choose: {
    title: 'Elige una conversación',
    message: 'Sus mensajes aparecerán aquí.',
  },
  start: {
    title: 'Escribe a {{name}}',
    message: 'La clase no ve esta conversación.',
  },
  missing: {
    title: 'Esta conversación no está aquí',
    message: 'Puede ser de otra cuenta, o no haber llegado aún a este dispositivo.',
  },
  people: {
    search: 'Buscar por nombre o grupo',
    noMatch: 'Nadie coincide con «{{query}}»',
    teacher: 'Docente',
    nobody: 'Aún no hay a quién escribir',
    empty: {
      student: 'Únete a un grupo y podrás escribir a su docente.',
      teacher: 'Cuando alguien se una a uno de tus grupos, podrás escribirle.',
    },
    toGroups: 'Ir a Grupos',
  },
  push: {
    title: 'Notificaciones',
    toggle: 'Mensajes privados',
    latePhone: 'Con la app en segundo plano, pueden llegar con 15 minutos de retraso o más.',
    lateBrowser: 'Llegan mientras Textbook está abierto.',
    off: 'Las notificaciones están desactivadas',
    deniedPhone: 'Tu dispositivo no permite que esta app te avise. Los contadores siguen visibles.',
    deniedBrowser:
      'Permite las notificaciones en los ajustes del sitio, junto a la barra de direcciones, o en los del dispositivo si has instalado la aplicación. Los contadores siguen visibles.',
    unsupported: 'Este navegador no puede mostrarlas aquí. Los contadores siguen visibles.',
    askable: 'Permítelas para enterarte cuando alguien te escriba.',
    allow: 'Permitir notificaciones',
    openSettings: 'Abrir los ajustes del sistema',
  },
} satisfies typeof en;
