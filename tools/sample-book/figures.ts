import { GREY, INK, WHITE, type Sheet } from './sheet';

// Each figure fills the panel from (40, 290) to (360, 500).
export type Figure = (sheet: Sheet) => void;

const GREEN = '#3f9b5c';
const DARK_GREEN = '#22663a';
const BLUE = '#2d7fc1';
const RED = '#c9503c';
const GOLD = '#e5a823';
const PURPLE = '#7b5aa6';
const CENTRED = { align: 'centre' } as const;
const ON_COLOUR = { align: 'centre', font: 'bold', colour: WHITE } as const;

const plantCell: Figure = (sheet) => {
  sheet.box(60, 308, 190, 174, 26, { fill: '#b9dca8', stroke: DARK_GREEN, width: 2 });
  sheet.box(68, 316, 174, 158, 20, { fill: '#eef7df', stroke: GREEN, width: 1 });
  sheet.box(88, 362, 104, 78, 34, { fill: '#cde8f6', stroke: BLUE, width: 1 });
  sheet.oval(208, 352, 21, 20, { fill: '#cdbbe4', stroke: PURPLE });
  sheet.oval(204, 349, 7, 7, { fill: PURPLE });
  for (const [x, y] of [
    [100, 338],
    [146, 334],
    [104, 456],
    [156, 458],
    [216, 420],
  ] as const) {
    sheet.oval(x, y, 15, 8, { fill: GREEN, stroke: DARK_GREEN, width: 1 });
  }
  sheet.oval(208, 452, 13, 7, { fill: '#f3b9a0', stroke: RED, width: 1 });
  const labels = [
    ['Cell wall', 242, 322],
    ['Nucleus', 222, 352],
    ['Vacuole', 176, 390],
    ['Chloroplast', 226, 420],
    ['Mitochondrion', 216, 452],
  ] as const;
  for (const [name, x, y] of labels) {
    sheet.path(`M ${x} ${y} H 276`, { stroke: INK, width: 0.6 });
    sheet.text(name, 281, y + 3);
  }
};

const enzymeRate: Figure = (sheet) => {
  const curve =
    'M 80 458 C 150 452 185 400 212 350 C 226 324 240 326 250 356 C 262 396 268 450 300 460';
  sheet.path(`${curve} H 80 Z`, { fill: RED, opacity: 0.15 });
  sheet.path(curve, { stroke: RED, width: 2.5 });
  sheet.arrow(80, 460, 80, 320, GREY);
  sheet.arrow(80, 460, 340, 460, GREY);
  sheet.text('Rate of reaction', 60, 312);
  sheet.text('Optimum', 231, 322, { ...CENTRED, font: 'bold', colour: RED });
  for (let degrees = 0; degrees <= 60; degrees += 10) {
    sheet.text(String(degrees), 80 + degrees * 4, 473, CENTRED);
  }
  sheet.text('Temperature (°C)', 210, 489, CENTRED);
};

const leaf: Figure = (sheet) => {
  sheet.path('M 140 450 C 120 380 180 335 275 338 C 278 420 220 468 140 450 Z', { fill: GREEN });
  const veins = 'M 170 424 L 170 384 M 170 424 L 210 434 M 205 395 L 207 360 M 205 395 L 243 402';
  sheet.path(`M 122 468 L 170 424 L 262 349 ${veins}`, { stroke: DARK_GREEN, width: 2 });
  sheet.oval(84, 326, 20, 20, { fill: GOLD });
  sheet.text('Light', 84, 329, { ...CENTRED, font: 'bold' });
  sheet.arrow(108, 338, 152, 364, GOLD);
  sheet.text('Carbon dioxide', 52, 392);
  sheet.arrow(70, 402, 128, 408, GREY);
  sheet.text('Water', 62, 482);
  sheet.arrow(90, 479, 116, 472, BLUE);
  sheet.arrow(280, 366, 316, 350, BLUE);
  sheet.text('Oxygen', 322, 340, CENTRED);
  sheet.arrow(252, 428, 300, 450, RED);
  sheet.text('Glucose', 316, 466, CENTRED);
};

const energyCycle: Figure = (sheet) => {
  sheet.oval(105, 395, 52, 34, { fill: DARK_GREEN });
  sheet.text('Photosynthesis', 105, 398, ON_COLOUR);
  sheet.oval(295, 395, 52, 34, { fill: RED });
  sheet.text('Respiration', 295, 398, ON_COLOUR);
  sheet.path('M 120 354 C 150 318 235 316 268 344', { stroke: DARK_GREEN, width: 2 });
  sheet.arrow(268, 344, 279, 354, DARK_GREEN);
  sheet.text('Glucose and oxygen', 200, 314, CENTRED);
  sheet.path('M 280 436 C 250 472 165 474 132 446', { stroke: RED, width: 2 });
  sheet.arrow(132, 446, 121, 436, RED);
  sheet.text('Carbon dioxide and water', 200, 484, CENTRED);
};

const doubleHelix: Figure = (sheet) => {
  const swing = (x: number): number => 58 * Math.sin(((x - 60) * Math.PI) / 140);
  const colours = { A: RED, T: GOLD, C: BLUE, G: GREEN };
  const pairs = [
    ['A', 'T'],
    ['C', 'G'],
    ['T', 'A'],
    ['G', 'C'],
    ['C', 'G'],
  ] as const;
  for (let rung = 1; rung < 20; rung++) {
    const x = 60 + rung * 14;
    pairs[rung % pairs.length]?.forEach((base, side) => {
      const stroke = colours[base];
      sheet.path(`M ${x} 378 V ${378 + swing(x) * (side ? 1 : -1)}`, { stroke, width: 5 });
    });
  }
  for (const side of [1, -1]) {
    const xs = Array.from({ length: 141 }, (_none, step) => 60 + step * 2);
    const strand = xs.map((x) => `${x} ${378 + side * swing(x)}`).join(' L ');
    sheet.path(`M ${strand}`, { stroke: side > 0 ? PURPLE : '#4a3670', width: 6 });
  }
  Object.entries(colours).forEach(([base, fill], place) => {
    sheet.oval(128 + place * 44, 472, 6, 6, { fill });
    sheet.text(base, 139 + place * 44, 475, { font: 'bold' });
  });
};

const familyTree: Figure = (sheet) => {
  const branch = { stroke: BLUE, width: 2.5 };
  ['Ray-finned fish', 'Amphibians', 'Mammals', 'Lizards', 'Crocodiles', 'Birds'].forEach(
    (name, place) => {
      const [x, y] = [80 + Math.min(place, 4) * 36, 318 + place * 31];
      sheet.path(
        place < 5 ? `M ${x + 36} ${y + 31} H ${x} V ${y} H 266` : `M ${x} ${y} H 266`,
        branch,
      );
      sheet.oval(266, y, 4, 4, { fill: BLUE });
      sheet.text(name, 277, y + 3);
    },
  );
  sheet.path('M 56 334 H 80', branch);
};

const energyPyramid: Figure = (sheet) => {
  const levels = [
    ['Owls', '10 kJ', RED],
    ['Shrews', '100 kJ', PURPLE],
    ['Grasshoppers', '1,000 kJ', BLUE],
    ['Grass', '10,000 kJ', DARK_GREEN],
  ] as const;
  levels.forEach(([name, energy, fill], level) => {
    const [width, y] = [56 + level * 58, 312 + level * 43];
    sheet.box(172 - width / 2, y, width, 37, 6, { fill });
    sheet.text(name, 172, y + 22, ON_COLOUR);
    sheet.text(energy, 346, y + 22, { align: 'right' });
  });
};

/** Each chapter's colour and figure, in the order of reader.md. */
export const CHAPTER_ART: { colour: string; figure: Figure }[] = [
  { colour: '#16707a', figure: plantCell },
  { colour: '#a8541b', figure: enzymeRate },
  { colour: DARK_GREEN, figure: leaf },
  { colour: '#a83a3a', figure: energyCycle },
  { colour: '#5f4390', figure: doubleHelix },
  { colour: '#1f5f96', figure: familyTree },
  { colour: '#5b6b1e', figure: energyPyramid },
];
