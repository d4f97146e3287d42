import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { pdfEngine, pdfViews } from 'react-native-pdf';
import { openApp, press, school } from '@/testing';
import { makePdf, type PageSpec } from '../../../../../packages/book-extract/src/testing/pdfs';

const LESSONS = [
  'Cells are small.',
  'Photosynthesis needs light.',
  'Roots drink.',
  'No photosynthesis at night.',
  '',
];

/** The stage is as large as an A4 page in points, so a place on one is the same on the other. */
const A4 = { width: 595, height: 842 };
export const FIRST_WORD = { x: 85, y: 81 };

export async function layOut(size = A4) {
  await fireEvent(await screen.findByTestId('stage'), 'layout', { nativeEvent: { layout: size } });
}

export async function expectPage(page: number) {
  await screen.findByRole('img', { name: `Page ${page}`, busy: false });
  await screen.findByRole('article');
  const shown = pdfViews.filter(({ mounted }) => mounted).map((view) => view.page);
  expect([...new Set(shown)]).toEqual([page]);
}

/** Takes the pages' texts, or a whole PDF. */
export async function openBook(pages: (string | PageSpec)[] | Buffer = LESSONS) {
  const [teacher, student] = [await school.teacher(), await school.student()];
  const group = await school.group(teacher, [student]);
  const pdf = Array.isArray(pages) ? await makePdf(pages) : pages;
  const { id, pageCount } = await teacher.upload(pdf, { groupIds: [group.id] });
  pdfEngine.pageCount = pageCount;
  await teacher.indexed({ id });
  await openApp(student, `read/${id}`);
  await press('Download');
  await layOut();
  await expectPage(1);
  return { teacher, student, id };
}

export async function perform(gesture: string, ...events: object[]) {
  const [first, last] = [events[0], events.at(-1)];
  await act(async () =>
    fireGestureHandler(getByGestureTestId(gesture), [
      { ...first, state: State.BEGAN },
      ...events.map((event) => ({ ...event, state: State.ACTIVE })),
      { ...last, state: State.END },
    ]),
  );
}

export const swipe = (by: number) =>
  perform(
    'page-drag',
    { x: 300, y: 400, translationX: 0 },
    { x: 300 + by, y: 400, translationX: by, velocityX: by },
  );
