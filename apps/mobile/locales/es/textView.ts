import type en from '../en/textView';

export default {
  view: { text: 'Vista de texto', page: 'Vista de página' },
  viewShort: { text: 'Texto', page: 'Página' },
  offer: {
    message: 'La letra es pequeña.',
    accept: 'Leer como texto',
    decline: 'Seguir con las páginas',
  },
  size: 'Tamaño del texto: {{size}}',
  larger: 'Texto más grande',
  smaller: 'Texto más pequeño',
  typeface: 'Tipo de letra',
  typefaces: { serif: 'Con serifa', sans: 'Sin serifa' },
  spacing: 'Interlineado',
  spacings: { tight: 'Compacto', normal: 'Normal', wide: 'Espaciado' },
  readOn: 'Seguir leyendo',
  nothing: 'Esta página no tiene texto que mostrar.',
  showPage: 'Mostrar la página',
  picture: {
    name: 'Imagen',
    open: 'Ampliar la imagen: {{words}}',
    openPlain: 'Ampliar la imagen',
    missing: 'Esta imagen aún no está en el dispositivo.',
  },
  openNote: 'Tu nota: {{text}}',
} satisfies typeof en;
