import { readFile, writeFile } from 'node:fs/promises';
import { extname } from 'node:path';
import { parseArgs } from 'node:util';
import {
  buildTable,
  englishLabels,
  exportOffice,
  exportPrint,
  exportReportsZip,
  findSheet,
  layOutSheet,
  previewImport,
  readSheetFile,
  type ExportOptions,
  type Gradebook,
  type GradeTable,
} from '@textbook/gradebook';
import { typedPath } from './typed-path';

const USAGE = `Usage: npm run -s gradebook -- FILE.json OUT.xlsx|OUT.docx|OUT.html|OUT.zip [--comments] [--numbers] [--emails] [--reports] [--letter] [--by-last-name]
       npm run -s gradebook -- import FILE.json SHEET [TITLE]`;

type Writer = (table: GradeTable, options: ExportOptions) => Promise<string | Uint8Array>;

const WRITERS: Record<string, Writer | undefined> = {
  '.xlsx': async (table, options) => (await exportOffice(table, 'xlsx', options)).bytes,
  '.docx': async (table, options) => (await exportOffice(table, 'docx', options)).bytes,
  '.html': async (table, options) => exportPrint(table, options).html,
  '.zip': async (table, options) => (await exportReportsZip(table, options)).bytes,
};

async function readGradebook(path: string): Promise<Gradebook> {
  const gradebook = JSON.parse(new TextDecoder().decode(await readFile(typedPath(path))));
  if (
    !gradebook?.group ||
    ![gradebook.students, gradebook.assessments, gradebook.grades].every(Array.isArray)
  ) {
    throw new Error(
      `${path} is not a gradebook: it needs group, students, assessments and grades.`,
    );
  }
  return gradebook;
}

/** Prints the scores that the import's preview offers before the teacher changes anything. */
async function printImport([input, path, title]: string[]): Promise<void> {
  if (!input || !path) throw new Error(USAGE);
  const table = buildTable(await readGradebook(input), { locale: 'en', order: 'first' });
  const into = table.columns.find(({ heading, assessment }) =>
    [heading, assessment.title].includes(title ?? ''),
  )?.assessment.id;
  if (title && !into) throw new Error(`${input} has no assessment called "${title}".`);
  const sheet = findSheet(await readSheetFile(await readFile(typedPath(path)), table), table, into);
  const placements = sheet
    ? previewImport(layOutSheet(sheet, table, { into }), table).placements
    : [];
  const placed = placements.flatMap(({ studentId, assessment, after: { score } }) =>
    typeof score === 'number' ? { studentId, assessmentId: assessment.id, score } : [],
  );
  console.log(JSON.stringify({ placed }));
}

async function main(): Promise<void> {
  const flag = { type: 'boolean', default: false } as const;
  const { values, positionals } = parseArgs({
    options: {
      comments: flag,
      numbers: flag,
      emails: flag,
      reports: flag,
      letter: flag,
      'by-last-name': flag,
    },
    allowPositionals: true,
  });
  if (positionals[0] === 'import') return printImport(positionals.slice(1));
  const [input, output = ''] = positionals;
  const write = WRITERS[extname(output).toLowerCase()];
  if (!input || !write) throw new Error(USAGE);

  const options: ExportOptions = {
    content: values.reports ? 'reports' : 'table',
    includeComments: values.comments,
    includeNumbers: values.numbers,
    includeEmails: values.emails,
    paper: values.letter ? 'letter' : 'a4',
    date: new Date().toLocaleDateString('en-CA'),
    locale: 'en',
    labels: englishLabels,
  };
  const table = buildTable(await readGradebook(input), {
    locale: 'en',
    order: values['by-last-name'] ? 'last' : 'first',
  });
  await writeFile(typedPath(output), await write(table, options));
}

await main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
