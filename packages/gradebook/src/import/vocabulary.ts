import { keyOf } from './words';

const PUPIL = '(student|pupil|learner|candidate|(el |la )?(alumn[oa]|estudiante)( a)?)s?';
const OF_PUPIL = `( (of|de|del) ${PUPIL})?`;
const NUMBER = '(number|numero|num|no|nr|n)';
const AMOUNT = '(score|points|pts|marks?|grade|puntos)';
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
  name: `${PUPIL}|alumnado|author|autora?|(${PUPIL} )?(full |display )?names?${OF_PUPIL}|nombres?( s| completo| y apellidos?)?${OF_PUPIL}`,
  email: `(${PUPIL} |school )?e? ?mail( address)?|(direccion de )?correo( electronico)?`,
  studentNumber: `(${PUPIL}|admission|registration) (id|${NUMBER})|(${NUMBER}|id|codigo) (de |del )?(${PUPIL}|matricula|expediente)|matricula|expediente|nia|legajo`,
  /** May be the student's number, or only the row's. */
  number: `(sis user )?id( ${NUMBER})?|${NUMBER}( de (id|lista|orden))?|roll( ${NUMBER})?|codigo`,
  otherPerson:
    '(.+ )?(partner|buddy|teacher|tutora?|parent|guardian|marker|reviewer|corrector|(marked|graded|checked) by|work(ed|s) with|pareja|companer[oa]|profesora?|docente|padre|madre)s?( .+)?',
  maximum: [
    `max(imum|imo|ima)?( possible| posible)?( (de )?${AMOUNT})?s?`,
    `(total )?((points|pts|marks) )?(possible|available)( ${AMOUNT})?`,
    `(highest possible|perfect|full) ${AMOUNT}|(marked |scored )?out of|point value|sobre|valor`,
    '(puntuacion|nota|calificacion|puntaje|puntos) (max|maxim[ao]s?|posibles?|ideal)',
  ].join('|'),
  score:
    '(raw |total |test |quiz )?(score|result)s?|(raw )?marks?|puntuacion|punt|puntaje|resultado|((marks?|points|pts|score) )?(obtained|earned|awarded|achieved)|(puntos|puntuacion|puntaje|nota|calificacion) obtenid[oa]s?',
  /** Over a column they are scores, and before a row its maxima. */
  points: 'points|pts|puntos|ptos',
  /** May be a school year, or a mark on another scale. */
  grade: 'grades?|notas?( (del? )?examen)?|calif(icacion(es)?)?',
  total: 'total( (points|marks|(de )?puntos))?',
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

const WORK = '(quiz|test|exam|homework|hw|essay|assignment|examen|prueba|control|tarea)';
const WORK_LABEL = new RegExp(`^${WORK}( (${NUMBER}|name|title))?( \\d+)?$`);
const NUMBERED_WORK = new RegExp(`\\b${WORK} (\\d+)\\b`);
const OTHER_RECORD =
  /\b(re ?takes?|re ?sits?|recuperacion(es)?|attendance|absences|asistencia|faltas)\b/;

/** "Quiz", "Test no." or "Essay 2", whether or not the gradebook has it. */
export const labelsWork = (text: string): boolean => WORK_LABEL.test(keyOf(text));

/** The 3 in "Homework 3 results". */
export const numberOfWork = (title: string): string | undefined =>
  NUMBERED_WORK.exec(keyOf(title))?.[2];

/** Retakes and attendance are listed like scores, and are not the assessment's. */
export const titlesOtherRecord = (title: string): boolean => OTHER_RECORD.test(keyOf(title));

const ANY_WORK = new RegExp(
  `\\b(${WORK}s?|mid ?terms?|mocks?|project|proyecto|parcial|dictation|dictado)\\b`,
);
const FILLER = new RegExp(
  `^(${WORK}s?|${AMOUNT}s?|\\d+|.|results?|resultados?|notas?|calificaciones|sheet|hoja|list|lista|class|clase|group|grupo|year|curso|term|trimestre|spring|summer|autumn|fall|winter|the|of|for|in|on|out|max|sobre|del?|la|el)$`,
);
const MEASURES =
  /^((student|pupil|class)s? )?(ages|heights|seats|seating|lockers|merits|edad(es)?|alturas|estaturas)\b|\b(student|pupil|class|\d [a-z])s? (ages|heights)$|^age( of (class|students|pupils).*)?$/;
const NO_TOPIC =
  /\d|\b(re ?do|re ?tests?|re ?try|make ?up|corrections?|corrected|second|first|try|attempt|again|old|new|previous|last|before|after|original|raw|scaled|weight(ed)?|curved?|adjusted|bonus|extra|penalty|late|parts?|section|half|oral|written|practice|mock|draft|target|predicted|expected|self|peer|effort|rank|position|level|band|time|minutes|errors|mistakes|wrong|parte|intento|repeticion|correccion|anterior|escrito|practica|errores|fallos|autoevaluacion)\b/;

/**
 * Whether a title names a measure, or work by words that are not among the `known` ones: "Ages of
 * class 2B" and "Midterm exam", but not "Test results" or a school's name.
 */
export function titlesOtherSubject(title: string, known: string): boolean {
  const key = keyOf(title);
  if (!ANY_WORK.test(key) && !MEASURES.test(key)) return false;
  const singular = (word: string): string => word.replace(/s$/, '');
  const knownWords = new Set(keyOf(known).split(' ').map(singular));
  return key.split(' ').some((word) => !FILLER.test(word) && !knownWords.has(singular(word)));
}

/** "Plants" may be what a quiz was about. "Retake" and "Part A" make it another score. */
export const mayBeTopic = (text: string): boolean =>
  !termOf(text) && ![NO_TOPIC, OTHER_RECORD, ANY_WORK].some((words) => words.test(keyOf(text)));

/** Unlike "Max", which under the students may be their highest score. */
export const saysOutOf = (text: string): boolean =>
  /\b(out of|sobre|possible|posibles|available)\b/i.test(text);

export const soundsLikeHomework = (title: string): boolean =>
  /\b(hw|homework|assignment|worksheet|essay|tarea|deberes|trabajo|ejercicios?)\b/.test(
    keyOf(title),
  );
