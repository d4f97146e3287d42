import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';

const folder = process.env.IMPORTS_DIR;
if (!folder)
  throw new Error('Set IMPORTS_DIR to a folder of sheets, with class.json and cases.json.');

const read = (name: string) => JSON.parse(readFileSync(join(folder, name), 'utf8'));
const { students, assessments } = read('class.json');
const byId = (records, wanted) => records.find(({ id }) => id === wanted);

test.each(read('cases.json'))('$file', async ({ file, into, placed, mayAsk }) => {
  const operands = [join(folder, 'class.json'), join(folder, file), ...(into ? [into] : [])];
  const { stdout } = await promisify(execFile)('npm', [
    'run',
    '-s',
    'gradebook',
    '--',
    'import',
    ...operands,
  ]);
  const offered = JSON.parse(stdout).placed.map(({ studentId, assessmentId, score }) => [
    byId(students, studentId).displayName,
    byId(assessments, assessmentId).title,
    score,
  ]);
  expect(offered.sort()).toEqual(mayAsk && offered.length === 0 ? [] : placed.sort());
});
