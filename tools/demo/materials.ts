import type { Material } from '@textbook/contract';
import { makeSampleBook, SAMPLE_BOOK_TITLE } from '../sample-book';
import type { Classes, SchoolClass } from './groups';
import { drawHandout, type Handout } from './handout';

export interface Materials {
  /** The 40-page reader, shared with both biology groups. */
  reader: Material;
  /** Shared with Biology 2B. */
  practical: Material;
  /** Shared with History 2B. */
  sources: Material;
}

const practical: Handout = {
  title: 'Practical: testing a leaf for starch',
  parts: [
    {
      heading: 'Method',
      paragraphs: [
        'A leaf stores the sugar from photosynthesis as starch, and iodine turns starch blue-black. Wear goggles, and keep the ethanol away from any flame.',
        '1. Hold the leaf in boiled water for one minute.',
        '2. Stand it in a tube of ethanol, in hot water, until the chlorophyll has gone.',
        '3. Rinse it, and spread it on a white tile.',
        '4. Cover it with iodine solution and wait two minutes.',
      ],
    },
    {
      heading: 'Questions',
      paragraphs: [
        '1. Why was the plant kept in the dark for two days first?',
        '2. Half of the leaf was covered with foil. Draw what you saw, and explain it.',
        '3. Predict the result for a leaf with white edges.',
      ],
    },
  ],
};

const sources: Handout = {
  title: 'Reading a source: the first factories',
  parts: [
    {
      heading: 'Four questions for any source',
      paragraphs: [
        'Who made it, and what could they have seen for themselves?',
        'When was it made: at the time, or from memory?',
        'Who was meant to read it, and what were they meant to do?',
        'What does it leave out, and which other source could fill the gap?',
      ],
    },
    {
      heading: 'Your task',
      paragraphs: [
        'A mill owner and a factory inspector describe the same spinning room. Say where you would expect them to agree, and where not.',
        'Then write one paragraph on which account you would trust for working hours, and why.',
      ],
    },
  ],
};

async function handOut(handout: Handout, { teacher, subject, id }: SchoolClass): Promise<Material> {
  const details = { title: handout.title, subject, groupIds: [id] };
  return teacher.upload(await drawHandout(handout), details);
}

export async function seedMaterials(classes: Classes): Promise<Materials> {
  const { biology, otherBiology, history } = classes;
  const groupIds = [biology.id, otherBiology.id];
  const details = { title: SAMPLE_BOOK_TITLE, subject: biology.subject, groupIds };
  return {
    reader: await biology.teacher.upload(await makeSampleBook(), details),
    practical: await handOut(practical, biology),
    sources: await handOut(sources, history),
  };
}
