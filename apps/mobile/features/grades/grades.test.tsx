import fs from 'node:fs';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  readDocxTables,
  readHtmlTables,
  readPart,
  readZip,
} from '@textbook/gradebook/testing/readers';
import { printToFileAsync } from 'expo-print';
import { TextInput } from 'react-native';
import { clearSharedFiles } from '@/platform/share';
import {
  caughtUp,
  fill,
  openApp,
  press,
  restartApp,
  school,
  setAppState,
  setOnline,
} from '@/testing';
import { shared } from '@/testing/native/expo-sharing';
import { classWithQuiz } from '../../../../tools/testing/gradebook';
import { classesWithTermGrade } from '../../../../tools/testing/termGrades';

const acceptance = { Ana: 15, Ben: 18, Cai: null };

async function exportAs(format: string) {
  const before = shared.length;
  await press(`Export ${format}`);
  await waitFor(() => expect(shared).toHaveLength(before + 1));
  const file = shared.at(-1)!;
  return { ...file, name: decodeURIComponent(file.uri.split('/').at(-1)!) };
}

test('Acceptance 10: Grade export', async () => {
  const { teacher, path } = await classWithQuiz(school, acceptance);
  await openApp(teacher, `${path}/export`);

  const xlsx = await exportAs('xlsx');
  expect(xlsx.name).toMatch(/^Biology 2B grades \d{4}-\d\d-\d\d\.xlsx$/);
  expect(xlsx.options).toMatchObject({
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    UTI: 'org.openxmlformats.spreadsheetml.sheet',
  });
  const sheet = await readPart(xlsx.bytes, 'xl/worksheets/sheet1.xml');
  const figures = [...sheet.matchAll(/<c r="([BC][2-4])".*?<v>(.*?)<\/v>/g)].map(
    ([, cell, value]) => `${cell}=${value}`,
  );
  expect(figures).toEqual(['B2=75', 'C2=75', 'B3=90', 'C3=90', 'B4=', 'C4=']);

  await press(/^Document/, 'radio');
  const docx = await exportAs('docx');
  expect(docx.name).toMatch(/\.docx$/);
  expect(docx.options).toMatchObject({
    mimeType: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
    UTI: 'org.openxmlformats.wordprocessingml.document',
  });
  expect((await readDocxTables(docx.bytes))[0]![1]).toEqual(['Ana', '75.0', '75.0']);
});

test('a PDF is printed on the chosen paper, and shared under its own name', async () => {
  const { teacher, path } = await classWithQuiz(school, acceptance);
  await openApp(teacher, `${path}/export`);
  await press(/^PDF/, 'radio');
  await press('A4', 'radio');

  const pdf = await exportAs('PDF');
  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: pdf.bytes.toString(),
    width: 595,
    height: 842,
    textZoom: 100,
  });
  expect(pdf.name).toMatch(/^Biology 2B grades .*\.pdf$/);
  expect(pdf.options).toMatchObject({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  expect(readHtmlTables(pdf.bytes.toString())[0]![2]).toEqual(['Ben', '90.0', '90.0']);

  clearSharedFiles(60_000);
  expect(fs.existsSync(new URL(pdf.uri))).toBe(true);
  clearSharedFiles();
  expect(fs.existsSync(new URL(pdf.uri))).toBe(false);
});

test('offline, all classes go in one workbook, and PDF reports in a zip under the school’s name', async () => {
  const { teacher, group, path } = await classesWithTermGrade(school);
  await openApp(teacher, `${path}/export`);
  await press('All my classes', 'switch');
  await screen.findByText('Left out, with nothing to export: Physics 1A');
  await caughtUp();
  await setOnline(false);
  const workbook = await exportAs('xlsx');
  expect(await readPart(workbook.bytes, 'xl/workbook.xml')).toMatch(
    /"Biology 2B Grades".*"Biology 2B Term grades".*"Chemistry 3C Grades"/,
  );

  await press('Student reports', 'radio');
  await press('A file for each student', 'switch');
  await press(/^School/);
  await fill('School name', ' Riverside School ');
  await press('Save');
  await waitFor(() => expect(screen.queryByLabelText('School name')).toBeNull());
  const zip = await exportAs('zip');
  expect(zip.options).toMatchObject({ mimeType: 'application/zip', UTI: 'public.zip-archive' });
  const reports = Object.entries(await readZip(zip.bytes));
  expect(reports.map(([name]) => name.replace(/[\d-]{10}/, 'DAY'))).toEqual([
    'Biology 2B Ana report DAY.pdf',
    'Biology 2B Ben report DAY.pdf',
  ]);
  expect(Buffer.from(reports[0]![1]).toString()).toMatch(
    />Riverside School<.*>C<.*A steady term\./s,
  );
  const { uri } = await jest.mocked(printToFileAsync).mock.results.at(-1)!.value;
  expect(fs.existsSync(new URL(uri))).toBe(false);

  await setOnline(true);
  await waitFor(async () => {
    const { schoolName } = await teacher.call('getGradebook', { params: { id: group.id } });
    expect(schoolName).toBe('Riverside School');
  });
});

test('a failed export says so, and can be tried again', async () => {
  const { teacher, path } = await classWithQuiz(school, acceptance);
  await openApp(teacher, `${path}/export`);
  await press(/^PDF/, 'radio');
  jest.mocked(printToFileAsync).mockRejectedValueOnce(new Error('No space left on device'));
  await press('Export PDF');
  await screen.findByText(/^The file could not be made/);
  expect((await exportAs('PDF')).name).toMatch(/\.pdf$/);
});

test("the number pad's Next goes to the next student, unless the score is wrong", async () => {
  const { teacher, scoresPath } = await classWithQuiz(school, { Ana: null, Ben: null });
  await openApp(teacher, scoresPath);
  const focus = jest.mocked(TextInput.prototype.focus);
  const focused = () => focus.mock.contexts.map((input) => input.props['aria-label']);
  focus.mockClear();

  await fill('Score for Ana', '1,000');
  const input = screen.getByLabelText('Score for Ana');
  expect(input.props).toMatchObject({
    inputMode: 'decimal',
    enterKeyHint: 'next',
    inputAccessoryViewButtonLabel: 'Next',
  });
  await fireEvent(input, 'submitEditing');
  await screen.findByText(/^This could mean thousands or decimals/);
  expect(focused()).toEqual([]);

  await fill('Score for Ana', '7,5');
  await fireEvent(input, 'submitEditing');
  await screen.findByText('37.5%');
  expect(focused()).toEqual(['Score for Ben']);
});

test('a score typed offline just before the app is left is kept, and sent later', async () => {
  const { teacher, scoresPath, saved } = await classWithQuiz(school, { Ana: null });
  await openApp(teacher, scoresPath);
  await setOnline(false);
  await fill('Score for Ana', '12');
  await setAppState('background');
  await screen.findByText('Kept on this device');

  await setAppState('active');
  await restartApp(scoresPath);
  await screen.findByDisplayValue('12');
  await setOnline(true);
  await screen.findByText('Saved');
  expect(await saved()).toEqual({ Ana: 12 });
});

test('a queued score that the server refuses is shown with the reason', async () => {
  const { teacher, quiz, scoresPath, saved } = await classWithQuiz(school, { Ana: 5 });
  await openApp(teacher, scoresPath);
  await setOnline(false);
  await fill('Score for Ana', '18');
  await fireEvent(screen.getByLabelText('Score for Ana'), 'blur');
  await screen.findByText('Kept on this device');
  await teacher.call('updateAssessment', { params: { id: quiz.id }, body: { maxScore: 10 } });

  await setOnline(true);
  await screen.findByText('Not saved: The score is above the maximum');
  expect(screen.getByDisplayValue('18')).toBeOnTheScreen();
  await fill('Score for Ana', '9');
  await screen.findByText('Saved');
  expect(await saved()).toEqual({ Ana: 9 });
});

test("the charts draw a class's spread and a student's trend", async () => {
  const { teacher, students, group, path } = await classWithQuiz(school, acceptance);
  const essay = await teacher.call('createAssessment', {
    params: { id: group.id },
    body: { kind: 'homework', title: 'Essay', date: '2027-01-05', maxScore: 80 },
  });
  await teacher.call('putGrade', {
    params: { id: essay.id, studentId: students[0]!.id },
    body: { score: 23 },
  });
  await openApp(teacher, path);
  const draw = async (description: string) =>
    fireEvent(await screen.findByLabelText(description), 'layout', {
      nativeEvent: { layout: { width: 318 } },
    });

  await press('Students', 'radio');
  await press(/^Ana/);
  await draw('75.0%; 28.8%');
  await screen.findByText('100', { includeHiddenElements: true });

  await press(/Cells/);
  await press('Analytics', 'radio');
  await draw('70 to 80 percent: 1 student. 90 to 100 percent: 1 student');
  await screen.findByText('90', { includeHiddenElements: true });
});

test('a mistyped score that was left behind does not erase one entered elsewhere', async () => {
  const { teacher, students, quiz, path, saved } = await classWithQuiz(school, { Ana: null });
  await openApp(teacher, path);
  await press(/Cells/);
  await fill('Score for Ana', '25');
  await press('Back');
  await teacher.call('putGrade', {
    params: { id: quiz.id, studentId: students[0]!.id },
    body: { score: 15 },
  });
  await caughtUp();

  await press(/Cells/);
  await screen.findByDisplayValue('15');
  await press('Back');
  await caughtUp();
  expect(await saved()).toEqual({ Ana: 15 });
});

test('a mistyped score takes back its own first digit', async () => {
  const { teacher, scoresPath, saved } = await classWithQuiz(school, { Ana: 7 });
  await openApp(teacher, scoresPath);
  await fill('Score for Ana', '2');
  await waitFor(async () => expect(await saved()).toEqual({ Ana: 2 }));
  await fill('Score for Ana', '25');
  await waitFor(async () => expect(await saved()).toEqual({ Ana: 7 }));
  expect(screen.getByDisplayValue('25')).toBeOnTheScreen();
});

test('saving a title keeps a maximum that was changed elsewhere meanwhile', async () => {
  const { teacher, group, quiz, path } = await classWithQuiz(school, { Ana: 5 });
  await openApp(teacher, `${path}/assessment?assessmentId=${quiz.id}`);
  await fill('Title', 'Cell parts');
  await teacher.call('updateAssessment', { params: { id: quiz.id }, body: { maxScore: 10 } });
  await caughtUp();
  await press('Save');
  await waitFor(async () => {
    const { assessments } = await teacher.call('getGradebook', { params: { id: group.id } });
    expect(assessments).toMatchObject([{ title: 'Cell parts', maxScore: 10 }]);
  });
});

test('an archived gradebook waits for a connection, and is then kept', async () => {
  const { teacher, group, scoresPath } = await classWithQuiz(school, { Ana: 5 });
  await teacher.call('updateGroup', { params: { id: group.id }, body: { archived: true } });
  await openApp(teacher);
  await setOnline(false);
  await restartApp(scoresPath);
  await screen.findByText('Waiting for a connection');
  await setOnline(true);
  await screen.findAllByText('25.0%');
  await setOnline(false);
  await restartApp(scoresPath);
  await screen.findAllByText('25.0%');
});

test('the table on a phone opens at the latest marks, not at homework that is only set', async () => {
  const { teacher, group, path } = await classWithQuiz(school, { Ana: 15 });
  for (const title of ['Photosynthesis', 'Chromatography', 'Classification']) {
    const body = { kind: 'homework', title, date: '2027-02-01', maxScore: 10 } as const;
    await teacher.call('createAssessment', { params: { id: group.id }, body });
  }
  await openApp(teacher, path);
  await press('Table', 'radio');
  await screen.findByLabelText(/^Ana\. Cells: 75\.0%/);
  expect(screen.queryByText('Photosynthesis')).toBeNull();
});

test('the export leads to a score that is not saved', async () => {
  const { teacher, path, scoresPath } = await classWithQuiz(school, { Ana: 15 });
  await openApp(teacher, scoresPath);
  await fill('Score for Ana', '25');
  await restartApp(`${path}/export`);
  await press('Open “Cells”');
  await screen.findByDisplayValue('25');
});
