import type en from '../en/settings';

export default {
  title: 'Ajustes',
  editName: 'Editar nombre',
  appearance: 'Apariencia',
  theme: {
    label: 'Tema',
    system: 'Sistema',
    light: 'Claro',
    dark: 'Oscuro',
  },
  language: {
    label: 'Idioma',
    system: 'Dispositivo',
  },
  account: 'Cuenta',
  teacherCode: {
    detail: 'Para invitar a otro docente',
    message:
      'Con este código cualquiera puede registrarse como docente en tu centro. No se lo des a estudiantes.',
    copy: 'Copiar',
    copied: 'Código de docente copiado',
  },
  password: {
    title: 'Cambiar contraseña',
    message: 'Se cerrará la sesión en tus otros dispositivos.',
    current: 'Contraseña actual',
    new: 'Contraseña nueva',
    saved: 'Contraseña cambiada',
  },
  signOut: {
    title: 'Cerrar sesión',
    question: '¿Cerrar sesión?',
    message:
      'Tus libros y cambios sin enviar se quedan en este dispositivo para cuando vuelvas. Ninguna otra cuenta puede verlos.',
  },
  deletion: {
    title: 'Eliminar cuenta',
    message:
      'Se borran tu acceso, tu correo, tus notas, tus resaltados y tu horario, y no se puede deshacer. Tus comentarios y mensajes quedan sin tu nombre. Tus calificaciones siguen en el registro de tu docente.',
    teacherMessage:
      'Se borran tu acceso, tus notas y tu horario, tus grupos con sus muros y todas sus calificaciones, y todos los libros que subiste. No se puede deshacer.',
    exportFirst: 'Exporta antes las calificaciones',
    exportHint:
      'Tus grupos no deben tener miembros. Exporta antes de quitarlos, porque solo se exportan los miembros.',
    confirm: 'Eliminar para siempre',
    done: 'Tu cuenta se ha eliminado',
  },
  version: 'Textbook {{version}} · {{server}}',
} satisfies typeof en;
