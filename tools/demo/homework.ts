import type { Body, Post } from '@textbook/contract';
import { PDFDocument, rgb, StandardFonts } from 'pdf-lib';
import type { SchoolClass } from './groups';
import type { Person } from './people';
import type { School } from './school';

/** The end of a day, so many days from now. */
function inDays(days: number): string {
  const end = new Date();
  end.setHours(24 * days + 23, 59, 59, 999);
  return end.toISOString();
}

async function assign(
  groups: [SchoolClass, ...SchoolClass[]],
  homework: Partial<Body<'createPost'>> & { body: string },
): Promise<Post[]> {
  const body = { ...homework, groupIds: groups.map(({ id }) => id) };
  return (await groups[0].teacher.call('createPost', { body })).items;
}

async function tick(posts: Post[], pupils: Person[]): Promise<void> {
  const changes = posts.map(({ id }) => ({ id, updatedAt: new Date().toISOString() }));
  for (const pupil of pupils) await pupil.call('ticks', { body: { changes } });
}

/** Stands in for a photo. */
async function drawWhiteboard(): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const font = pdf.embedStandardFont(StandardFonts.HelveticaBoldOblique);
  const page = pdf.addPage([842, 560]);
  const [blue, green] = [rgb(0.1, 0.25, 0.65), rgb(0.1, 0.5, 0.25)];
  page.drawRectangle({
    width: 842,
    height: 560,
    color: rgb(0.95, 0.95, 0.93),
    borderColor: rgb(0.7, 0.7, 0.72),
    borderWidth: 24,
  });
  page.drawText('Limiting factors', { x: 60, y: 470, font, size: 44, color: blue });
  page.drawText('1. Light\n2. Carbon dioxide\n3. Temperature', {
    x: 60,
    y: 360,
    font,
    size: 32,
    lineHeight: 60,
  });
  page.drawSvgPath('M0 0 V280 H320', { x: 450, y: 400, borderColor: blue, borderWidth: 4 });
  page.drawSvgPath('M0 280 C60 120 110 70 310 66', {
    x: 450,
    y: 400,
    borderColor: green,
    borderWidth: 6,
  });
  page.drawText('light intensity', { x: 530, y: 80, font, size: 24, color: blue });
  return pdf.save();
}

export async function seedHomework({
  biology,
  otherBiology,
  history,
  teacher,
  student,
  classmates,
}: School): Promise<void> {
  // Nobody owes what was due before they joined, and the class has only just done so.
  const missed = await assign([history], {
    title: 'Timeline of the first factories',
    body: 'Ten events, each with its year and one sentence on why it mattered.',
    dueAt: new Date().toISOString(),
  });
  await tick(missed, classmates.slice(0, 9));

  const drawing = await assign([biology], {
    title: 'Label the leaf',
    body: 'Copy the cross-section into your book, and label all six layers.',
    dueAt: inDays(1),
  });
  await tick(drawing, [student, ...classmates.slice(0, 8)]);

  const details = {
    title: 'Whiteboard: limiting factors',
    subject: biology.subject,
    groupIds: [],
    photos: 'true',
  };
  const board = await teacher.upload(await drawWhiteboard(), details);
  const graph = await assign([biology, otherBiology], {
    title: 'Explain the graph',
    body: 'Here is today’s board. In five sentences, say why the curve levels off.',
    materialIds: [board.id],
    dueAt: inDays(3),
    dueAtByGroup: { [otherBiology.id]: inDays(4) },
    maxScore: 10,
  });
  await tick(graph, classmates.slice(7, 14));
}
