import { keyOf } from './words';

const PUPIL = '(student|pupil|learner|candidate|(el |la )?(alumn[oa]|estudiante)( a)?)s?';
const OF_PUPIL = `( (of|de|del) ${PUPIL})?`;
const NUMBER = '(number|numero|num|no|nr|n)';
const FAMILY = '(last ?name|surname|family name|apellidos?( s)?)';
const GIVEN = '(first ?name|forename|given name|nombre de pila)s?';

/**
 * The headings and row labels of English and Spanish registers, as patterns over `keyOf`.
 * The first that fits the whole text wins.
 */
const patterns = {
  lastThenFirst: `(name )?(${FAMILY} (y |and )?(${GIVEN}|first|name|nombres?)|last first( name)?)${OF_PUPIL}`,
  lastName: `(${PUPIL} )?((primer|segundo|[12] (er|o)) )?(${FAMILY}|last)( ([12]|paterno|materno))?${OF_PUPIL}`,
  firstName: `(${PUPIL} )?(${GIVEN}|first)${OF_PUPIL}`,
  name: `${PUPIL}|alumnado|(${PUPIL} )?(full |display )?names?${OF_PUPIL}|nombres?( s| completo| y apellidos?)?${OF_PUPIL}`,
  email: `(${PUPIL} |school )?e? ?mail( address)?|(direccion de )?correo( electronico)?`,
  studentNumber: `(${PUPIL}|admission|registration) (id|${NUMBER})|(${NUMBER}|id|codigo) (de |del )?(${PUPIL}|matricula|expediente)|matricula|expediente|nia|legajo`,
  /** May be the student's number, or only the row's. */
  number: `(sis user )?id( ${NUMBER})?|${NUMBER}( de (id|lista|orden))?|roll( ${NUMBER})?|codigo`,
  otherPerson:
    '(.+ )?(partner|buddy|teacher|tutora?|parent|guardian|marker|(marked|graded|checked) by|pareja|companer[oa]|profesora?|docente|padre|madre)s?( .+)?',
  maximum:
    'max(imum|imo|ima)?( (score|points|marks?|grade))?s?|(total )?(points|marks) (possible|available)|possible( points)?|out of|sobre|valor|(puntuacion|nota|calificacion|puntaje|puntos) (max|maxim[ao]s?|posibles)',
  score:
    '(raw |total |test |quiz )?(score|result)s?|marks?|puntuacion|puntaje|resultado|(marks?|points|score) (obtained|earned|awarded|achieved)|(puntos|puntuacion|puntaje|nota) obtenid[oa]s?',
  /** Over a column they are scores, and before a row its maxima. */
  points: 'points|pts|puntos|ptos',
  /** May be a school year, or a mark on another scale. */
  grade: 'grades?|notas?|calificacion(es)?',
  total: 'total( (points|marks|puntos))?',
  percent: 'percent(age)?|pct|porcentaje',
  comment:
    '(feedback )?comments?|feedback|remarks?|comentarios?|observacion(es)?|retroalimentacion',
  assessment: 'assessments?|assignments?|activity|task|evaluacion|actividad|tarea|prueba',
  date: '(due )?date|fecha( de entrega)?',
  kind: 'kind|type|tipo',
  category: 'category|categoria',
  /** Figures that are worked out from the scores. */
  summary:
    '(class |overall |course |term |weighted )?(average|avg|mean|median|total|lowest|highest|minimum|min)|overall( .+)?|(.+ )?(current|final|term) (score|grade|points)|(nota )?(media|promedio|mediana)( .+)?|(nota|calificacion) (final|del trimestre)|total del curso|sum|suma|weights?|peso|ponderacion',
  /** Figures that are no scores. */
  personal:
    'age|edad|year|curso|grado|class|clase|group|grupo|form|set|section|seccion|period|seat|rank|house|sexo?|gender|dob|phone|telefono|attendance|asistencia|absences|faltas|dni|timestamp|(.+ )?id|last downloaded .+|ultima descarga .+',
};

export type Term = keyof typeof patterns;

const terms = Object.entries(patterns).map(
  ([term, pattern]) => [term as Term, new RegExp(`^(${pattern})$`)] as const,
);

const MAX_LABEL_LENGTH = 80;

/** What a heading or a row's label means, if it is one of the usual ones. */
export function termOf(text: string): Term | undefined {
  if (text === '#') return 'number';
  const key = text.length > MAX_LABEL_LENGTH ? '' : keyOf(text);
  return key ? terms.find(([, pattern]) => pattern.test(key))?.[0] : undefined;
}

const IDENTITIES: (Term | undefined)[] = [
  'lastThenFirst',
  'lastName',
  'firstName',
  'name',
  'email',
  'studentNumber',
];

/** Whether a column under this heading says who each row is about. */
export const identifies = (term: Term | undefined): boolean => IDENTITIES.includes(term);

export const soundsLikeHomework = (title: string): boolean =>
  /\b(hw|homework|assignment|worksheet|essay|tarea|deberes|trabajo|ejercicios?)\b/.test(
    keyOf(title),
  );
