import { useTheme } from '@/contexts/ThemeContext';
import { defineLocal, useAccount, useLocal } from '@/data';

export const paperChoices = ['theme', 'white', 'sepia', 'night'] as const;
export type PaperChoice = (typeof paperChoices)[number];

/** The colours of a book's pages, which need not be those of the app around them. */
export interface Paper {
  name: Exclude<PaperChoice, 'theme'>;
  dark: boolean;
  ground: string;
  ink: string;
  muted: string;
  link: string;
}

export const papers: Record<Paper['name'], Paper> = {
  white: {
    name: 'white',
    dark: false,
    ground: '#ffffff',
    ink: '#1c1c1f',
    muted: '#5c5d66',
    link: '#05629e',
  },
  sepia: {
    name: 'sepia',
    dark: false,
    ground: '#f4e9d2',
    ink: '#33281a',
    muted: '#6a5b45',
    link: '#05629e',
  },
  night: {
    name: 'night',
    dark: true,
    ground: '#1a1a1a',
    ink: '#e5e5e5',
    muted: '#aaaab1',
    link: '#48c1ff',
  },
};

const chosenPaper = defineLocal<PaperChoice>('readerPaper');
const ALL_BOOKS = 'all';

export function usePaperChoice(): [PaperChoice, (choice: PaperChoice) => void] {
  const { local } = useAccount();
  return [
    useLocal(chosenPaper, ALL_BOOKS) ?? 'theme',
    // On a full disk the choice holds until the app closes.
    (choice) => void local.set(chosenPaper, ALL_BOOKS, choice).catch(() => undefined),
  ];
}

/** The paper that the reader chose, or else the one that suits the app's theme. */
export function usePaper(): Paper {
  const { scheme } = useTheme();
  const [choice] = usePaperChoice();
  if (choice !== 'theme') return papers[choice];
  return scheme === 'dark' ? papers.night : papers.white;
}
