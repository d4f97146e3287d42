import { readFile, writeFile } from 'node:fs/promises';
import { extname } from 'node:path';
import { parseArgs } from 'node:util';
import {
  buildTable,
  englishLabels,
  exportOffice,
  exportPrint,
  type ExportOptions,
} from '@textbook/gradebook';
import { typedPath } from './typed-path';

const USAGE =
  'Usage: npm run -s gradebook -- FILE.json OUT.xlsx|OUT.docx|OUT.html [--comments] [--reports] [--letter] [--by-last-name]';

async function main(): Promise<void> {
  const flag = { type: 'boolean', default: false } as const;
  const { values, positionals } = parseArgs({
    options: { comments: flag, reports: flag, letter: flag, 'by-last-name': flag },
    allowPositionals: true,
  });
  const [input, output = ''] = positionals;
  const format = extname(output).slice(1).toLowerCase();
  if (!input || (format !== 'xlsx' && format !== 'docx' && format !== 'html'))
    throw new Error(USAGE);

  const options: ExportOptions = {
    content: values.reports ? 'reports' : 'table',
    includeComments: values.comments,
    paper: values.letter ? 'letter' : 'a4',
    date: new Date().toLocaleDateString('en-CA'),
    locale: 'en',
    labels: englishLabels,
  };
  const gradebook = JSON.parse(new TextDecoder().decode(await readFile(typedPath(input))));
  if (
    !gradebook?.group ||
    ![gradebook.students, gradebook.assessments, gradebook.grades].every(Array.isArray)
  ) {
    throw new Error(
      `${input} is not a gradebook: it needs group, students, assessments and grades.`,
    );
  }
  const table = buildTable(gradebook, {
    locale: 'en',
    order: values['by-last-name'] ? 'last' : 'first',
  });
  await writeFile(
    typedPath(output),
    format === 'html'
      ? exportPrint(table, options).html
      : (await exportOffice(table, format, options)).bytes,
  );
}

await main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
