import type en from '../en/install';

export default {
  title: 'Instala Textbook',
  why: 'Se abre desde su propio icono, también sin conexión, y tus libros se quedan en este dispositivo.',
  install: 'Instalar',
  dismiss: 'Ocultar este aviso',
  share: {
    why: 'Hazlo antes de descargar libros. El navegador no muestra notificaciones y puede borrar los libros tras siete días sin uso.',
    open: 'Toca Compartir. Puede estar en el menú del navegador',
    add: 'Elige «Añadir a pantalla de inicio»',
    signIn: 'Abre Textbook desde ahí e inicia sesión',
  },
  menu: {
    open: 'Abre el menú del navegador',
    add: 'Elige «Instalar» o «Añadir a la pantalla de inicio»',
  },
} satisfies typeof en;
