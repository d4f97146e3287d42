import type en from '../en/schedule';

export default {
  title: 'Horario',
  subline: 'Tu semana, de lunes a domingo',
  summary_one: '{{count}} clase a la semana',
  summary_other: '{{count}} clases a la semana',
  add: 'Añadir clase',
  edit: 'Editar clase',
  deleted: 'Se eliminó {{subject}}',
  today: '{{day}}, hoy',
  times: '{{start}} – {{end}}',
  midnight: 'Una clase termina el día en que empieza. Para la medianoche, pon {{time}}.',
  empty: {
    title: 'Aún no hay clases',
    message: 'Añade tus clases para ver toda la semana de un vistazo, incluso sin conexión.',
  },
  overlap: {
    mark: 'Coincide con otra clase',
    title: 'Coincide con {{slots}}',
    message: 'Puedes guardarla igualmente. Se verán una junto a la otra.',
  },
  fields: {
    subject: 'Asignatura',
    weekday: 'Día de la semana',
    start: 'Inicio',
    end: 'Fin',
    room: 'Aula',
    group: 'Grupo',
    optional: 'Opcional',
    noGroup: 'Sin grupo',
  },
} satisfies typeof en;
