import type en from '../en/common';

export default {
  appName: 'Textbook',
  back: 'Atrás',
  cancel: 'Cancelar',
  close: 'Cerrar',
  delete: 'Eliminar',
  dismiss: 'Ocultar',
  done: 'Listo',
  edit: 'Editar',
  help: 'Ayuda',
  loading: 'Cargando…',
  more: 'Más opciones',
  retry: 'Reintentar',
  save: 'Guardar',
  undo: 'Deshacer',
  choose: 'Elegir…',
  clearSearch: 'Borrar búsqueda',
  showPassword: 'Mostrar contraseña',
  hidePassword: 'Ocultar contraseña',
  sending: 'Enviando…',
  notSent: 'No enviado: toca para reintentar',
  link: {
    offline: 'Sin conexión',
    unreachable: 'El servidor no responde',
    diskFull: 'No hay espacio suficiente · lo nuevo no se guarda para usarlo sin conexión',
    partial: '{{status}} · aún faltan datos en este dispositivo',
    saved: '{{status}} · datos guardados',
  },
  unfetched: {
    group: 'Este grupo aún no ha llegado entero a este dispositivo.',
    update: 'Falta una actualización',
    title: 'Esperando conexión',
    message: 'Aparecerá en cuanto el dispositivo llegue al servidor de tu centro.',
  },
  tabWithBadge: '{{title}}, novedades: {{count}}',
  discard: {
    title: '¿Descartar los cambios?',
    message: 'Lo que has escrito no se ha guardado.',
    confirm: 'Descartar',
    cancel: 'Seguir editando',
  },
  request: {
    unstoppable: 'Ya se ha enviado y no se puede detener. Espera la respuesta.',
    unanswered: 'No llegó respuesta, así que puede que lo que enviaste sí se haya guardado.',
  },
  crash: {
    title: 'Algo ha fallado',
    message: 'Tus libros y lo que has guardado están a salvo.',
  },
  otherTab: {
    title: 'Textbook está abierto en otra pestaña',
    message: 'Sigue allí, o cierra esa pestaña y esta tomará el relevo.',
  },
  cannotStart: {
    title: 'Textbook no puede abrir su almacenamiento',
    message:
      'Libera espacio en este dispositivo. En un navegador, usa una dirección https:// y una ventana que no sea privada.',
  },
  update: { ready: 'Hay una versión nueva', restart: 'Recargar' },
  time: {
    now: 'ahora mismo',
    minutes: 'hace {{count}} min',
    hours: 'hace {{count}} h',
    yesterday: 'ayer',
  },
} satisfies typeof en;
