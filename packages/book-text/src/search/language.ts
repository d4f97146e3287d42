import { stemmer as dutch } from '@orama/stemmers/dutch';
import { stemmer as english } from '@orama/stemmers/english';
import { stemmer as french } from '@orama/stemmers/french';
import { stemmer as german } from '@orama/stemmers/german';
import { stemmer as italian } from '@orama/stemmers/italian';
import { stemmer as portuguese } from '@orama/stemmers/portuguese';
import { stemmer as russian } from '@orama/stemmers/russian';
import { stemmer as spanish } from '@orama/stemmers/spanish';
import { stopwords as dutchStops } from '@orama/stopwords/dutch';
import { stopwords as englishStops } from '@orama/stopwords/english';
import { stopwords as frenchStops } from '@orama/stopwords/french';
import { stopwords as germanStops } from '@orama/stopwords/german';
import { stopwords as italianStops } from '@orama/stopwords/italian';
import { stopwords as portugueseStops } from '@orama/stopwords/portuguese';
import { stopwords as russianStops } from '@orama/stopwords/russian';
import { stopwords as spanishStops } from '@orama/stopwords/spanish';
import { foldQuery } from '../text/fold';

/** Words and patterns are written as folding leaves them. */
interface Grammar {
  stem: (word: string) => string;
  stopWords: string[];
  /** Words that ask for an answer and are no part of it. */
  asking: string;
  /** What introduces a new term, a few words before it. */
  naming: string;
  articles: string;
  /** Its forms of "to be". */
  copula: string;
  /** What follows a term where it is explained. */
  explaining: string;
}

/** A pattern that never matches. */
const NOTHING = '(?!)';

// Snowball knows some endings only with their accents, which folding has taken off.
const GRAMMARS: Record<string, Grammar> = {
  en: {
    stem: english,
    stopWords: [...englishStops, 'a'],
    asking:
      'what whats why how which who where when define definition meaning mean means explain describe happen happens',
    naming: 'called|call|known as|termed|named|referred to as|refer to|said to be|term|defined?',
    articles: 'an?|the',
    copula: 'is|are',
    explaining: '(?:is|are) (?:an?|the|defined|used)|refers? to|means|consists? of|denotes?',
  },
  es: {
    stem: (word) => spanish(word.replace(/cion$/, 'ción')),
    // The list's longer words include "trabajo", "tiempo" and "valor".
    stopWords: spanishStops.filter((word) => word.length <= 4),
    asking:
      'que cual como por cuales donde cuando quien porque entre sobre define definicion significa explica',
    naming: 'llama\\w*|denomina\\w*|conoce\\w* como|conocid\\w+ como|dice que|defin\\w+|termino',
    articles: 'una?|el|la|los|las',
    copula: 'es|son',
    explaining: '(?:es|son) (?:una?|el|la|los|las)|se define|consisten? en|significa',
  },
  pt: {
    stem: (word) => portuguese(word.replace(/oes$/, 'ao').replace(/cao$/, 'ção')),
    stopWords: portugueseStops,
    asking: 'o que qual como por quando quais onde porque defina definicao significa explique',
    naming: 'chama\\w*|denomina\\w*|conhecid\\w+ como|dit[oa]s?|dizemos|defin\\w+|termo',
    articles: 'uma?|[oa]s?',
    copula: 'e|sao',
    explaining: '(?:e|sao) (?:uma?|definid\\w+)|consistem? em|significa',
  },
  fr: {
    stem: (word) => french(word.replace(/ee(s?)$/, 'ée$1')),
    stopWords: frenchStops,
    asking: 'qu que quel quelle quoi comment pourquoi quand definir definition signifie expliquer',
    naming: 'appel\\w+|nomm\\w+|dite?s?|defini\\w*|terme',
    articles: 'une?|les?|la|l',
    copula: 'est|sont',
    explaining: "(?:est|sont) (?:une?|le|la|les|des|l'\\w+|defini\\w*)|designe|consiste|signifie",
  },
  de: {
    stem: german,
    stopWords: germanStops,
    asking: 'was wie wo welche warum wann wer wieso definiere definition bedeutet erklare',
    naming: 'heisst|heissen|nennt|nennen|sogenannt\\w*|bezeichne\\w+|begriff',
    articles: 'eine?|der|die|das',
    copula: 'ist|sind',
    explaining: '(?:ist|sind) (?:eine?|der|die|das|definiert)|bezeichnet|besteht aus|genannt',
  },
  it: {
    stem: italian,
    stopWords: italianStops,
    asking: 'che come perche cos cosa quando definisci definizione significa spiega',
    naming: 'chiama\\w*|dett[oaie]|dice|defini\\w+|termine',
    articles: 'un[oa]?|il|l[oae]?|i|gli',
    copula: 'e|sono',
    explaining: '(?:e|sono) (?:un[oa]?|definit\\w)|consiste in|significa',
  },
  nl: {
    stem: dutch,
    stopWords: dutchStops,
    asking: 'wat hoe waarom waar wanneer welke definitie betekent',
    naming: 'heet|heten|noemen|noemt|zogenaamde?|begrip',
    articles: 'een|de|het',
    copula: 'is|zijn',
    explaining: '(?:is|zijn) (?:een|de|het)|betekent|bestaat uit|genoemd',
  },
  ru: {
    stem: russian,
    stopWords: russianStops,
    asking: 'что как такое почему определение значит означает',
    naming: 'называ[а-я]+|назовем|термин',
    articles: NOTHING,
    copula: '-',
    explaining: '- это|называ[а-я]+|есть|означает',
  },
};

export const LANGUAGES = Object.keys(GRAMMARS);

/** A note's number, a quote, an aside or a symbol may stand between a term and its verb. */
const TERM_END = `^\\d*["')]?(?: \\([^)]*\\))?(?: [^ .,]{1,2})?`;

/** What search knows of a book's language. */
export class Language {
  /** Matches the text before a term. */
  readonly naming: RegExp;
  /** Matches the text after a term. */
  readonly explaining: RegExp;
  /** Together, they match the text around the subject of a statement of what something is. */
  readonly beforeSubject: RegExp;
  readonly afterSubject: RegExp;
  private readonly stemmer: Grammar['stem'] | undefined;
  private readonly stopWords: Set<string>;
  private readonly asking: Set<string>;
  private readonly stems = new Map<string, string>();

  /** An unknown language counts as English. One without a grammar has no word forms. */
  constructor(code: string, { forms }: { forms: boolean }) {
    const grammar = GRAMMARS[code || 'en'];
    const { stopWords = [], asking = '', naming = NOTHING, explaining = NOTHING } = grammar ?? {};
    const { articles = NOTHING, copula = NOTHING } = grammar ?? {};
    this.stemmer = forms ? grammar?.stem : undefined;
    this.asking = new Set(asking.split(' '));
    this.stopWords = new Set(foldQuery(`${stopWords.join(' ')} ${asking}`).split(' '));
    this.naming = new RegExp(`(?:^|[ '(])(?:${naming})(?: [^ .]+){0,2} ["'(]?(?:l')?$`);
    this.explaining = new RegExp(`${TERM_END} (?:${explaining}) `);
    this.beforeSubject = new RegExp(`(?:^|[.:!?]\\d* )(?:(?:${articles})[ '])?$`);
    this.afterSubject = new RegExp(`${TERM_END} (?:${copula}) `);
  }

  isStopWord(word: string): boolean {
    return this.stopWords.has(word);
  }

  isAsking(word: string): boolean {
    return this.asking.has(word);
  }

  /** The same for all forms of a folded word. */
  stem(word: string): string {
    let stem = this.stems.get(word);
    if (stem === undefined) {
      stem = this.stemmer ? foldQuery(this.stemmer(word)) : word;
      this.stems.set(word, stem);
    }
    return stem;
  }
}
