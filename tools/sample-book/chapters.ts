import { readFile } from 'node:fs/promises';

/** What stands under one heading of reader.md, and fills one page. */
export interface Section {
  title: string;
  paragraphs: string[];
  /** The key idea, or a chapter's figure caption. */
  aside: string;
  points: string[];
  questions: string[];
}

export interface Chapter extends Section {
  sections: Section[];
}

function readSection(markdown: string): Section {
  const [title = '', ...lines] = markdown.split('\n').filter(Boolean);
  const marked = (mark: RegExp): string[] =>
    lines.filter((line) => mark.test(line)).map((line) => line.replace(mark, ''));
  return {
    title,
    paragraphs: marked(/^(?=\p{L})/u),
    aside: marked(/^> /).join(' '),
    points: marked(/^- /),
    questions: marked(/^\d+\. /),
  };
}

export async function readChapters(): Promise<Chapter[]> {
  const markdown = await readFile(new URL('reader.md', import.meta.url), 'utf8');
  return markdown
    .split(/^# /m)
    .slice(1)
    .map((chapter) => {
      const [opening = '', ...sections] = chapter.split(/^## /m);
      return { ...readSection(opening), sections: sections.map(readSection) };
    });
}
