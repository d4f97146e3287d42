import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { chromium } from '@playwright/test';
import { openRows, splitIndex } from '@textbook/book-text';
import { makeIndex } from '@textbook/book-extract/testing';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { findChromium } from '../tools/chromium';

// A page in each script, as a teacher would save it from a word processor or a browser.
const HANDOUTS = [
  {
    lang: 'en',
    font: 'Noto Serif',
    text: 'Efficient chloroplasts<sup>1</sup> fix carbon, and the first flowers<sup>2</sup> follow.',
  },
  {
    lang: 'vi',
    font: 'Noto Sans',
    text: 'Quang hợp là quá trình thực vật sử dụng năng lượng ánh sáng để tổng hợp chất hữu cơ.',
  },
  {
    lang: 'el',
    font: 'Noto Serif',
    text: 'Η φωτοσύνθεση είναι η διαδικασία με την οποία τα φυτά παράγουν την τροφή τους.',
  },
  {
    lang: 'hi',
    font: 'Noto Sans Devanagari',
    text: 'पौधे सूर्य के प्रकाश से अपना भोजन बनाते हैं। इस क्रिया को प्रकाश संश्लेषण कहते हैं। पत्तियों की कोशिका में हरित लवक स्थित होते हैं। विद्यार्थी किताब पढ़ते हैं।',
  },
  {
    lang: 'bn',
    font: 'Noto Sans Bengali',
    text: 'উদ্ভিদ সূর্যের আলো থেকে নিজের খাদ্য তৈরি করে। এই প্রক্রিয়াকে সালোকসংশ্লেষণ বলে।',
  },
  {
    lang: 'ta',
    font: 'Noto Sans Tamil',
    text: 'தாவரங்கள் சூரிய ஒளியைக் கொண்டு உணவு தயாரிக்கின்றன. இதற்கு ஒளிச்சேர்க்கை என்று பெயர்.',
  },
  {
    lang: 'th',
    font: 'Noto Sans Thai',
    text: 'พืชสร้างอาหาร ด้วยการสังเคราะห์ด้วยแสง โดยใช้น้ำ และแก๊สคาร์บอนไดออกไซด์ ซึ่งเกิดขึ้นที่ใบ สิ่งมีชีวิตอื่น ได้รับน้ำตาล',
  },
  {
    lang: 'ko',
    font: 'Noto Sans CJK KR',
    text: '식물은 광합성으로 양분을 만든다. 세포의 DNA는 23쌍의 염색체에 들어 있다.',
  },
  {
    lang: 'ar',
    font: 'Noto Naskh Arabic',
    dir: 'rtl',
    text: 'تصنع النباتات غذاءها من ضوء الشمس في الأوراق. تحتوي الخلايا على البلاستيدات الخضراء التي تمتص الطاقة اللازمة لإنتاج السكر والأكسجين.',
  },
  {
    lang: 'fa',
    font: 'Noto Naskh Arabic',
    dir: 'rtl',
    text: 'گیاهان با نور خورشید غذا می‌سازند. برگ‌ها انرژی را جذب می‌کنند و اکسیژن آزاد می‌شود.',
  },
  {
    lang: 'he',
    font: 'Noto Sans Hebrew',
    dir: 'rtl',
    text: 'הצמחים מייצרים את מזונם בעזרת אור השמש בתהליך הפוטוסינתזה.',
  },
];

const html = `<!doctype html><meta charset="utf-8">${HANDOUTS.map(
  ({ lang, font, dir = 'ltr', text }, index) =>
    `<p lang="${lang}" dir="${dir}" align="justify" style="font-family: '${font}'; font-size: 20pt;
      page-break-before: ${index > 0 ? 'always' : 'auto'}">${text}</p>`,
).join('')}`;

const scratch = mkdtempSync(join(tmpdir(), 'handouts-'));
afterAll(() => rmSync(scratch, { recursive: true }));

const makers = {
  async Chromium() {
    const browser = await chromium.launch({ executablePath: findChromium() });
    const page = await browser.newPage();
    await page.setContent(html);
    return page.pdf().finally(() => browser.close());
  },
  async LibreOffice() {
    writeFileSync(join(scratch, 'handouts.html'), html);
    const profile = `-env:UserInstallation=${pathToFileURL(join(scratch, 'profile'))}`;
    const convert = ['--headless', '--infilter=HTML (StarWriter)', '--convert-to', 'pdf'];
    await promisify(execFile)('soffice', [profile, ...convert, 'handouts.html'], { cwd: scratch });
    return readFileSync(join(scratch, 'handouts.pdf'));
  },
};

describe.each(Object.entries(makers))('a PDF saved by %s', (_name, make) => {
  let book;
  beforeAll(async () => {
    book = await openRows(splitIndex(await makeIndex(await make())));
  });

  test.each(HANDOUTS.map((handout, index) => ({ ...handout, page: index + 1 })))(
    '$lang: each two words in a row are found',
    async ({ text, page }) => {
      const phrases = text
        .split(/<sup>.<\/sup>/)
        .map((part) => part.trim().split(' '))
        .flatMap((words) => words.slice(1).map((word, index) => `${words[index]} ${word}`));
      const missed = [];
      for (const phrase of phrases) {
        const hits = await (await book.search(phrase, { wholeWord: true })).onPage(page);
        if (hits.length === 0) missed.push(phrase);
      }
      expect(missed, (await book.page(page)).text).toEqual([]);
    },
  );
});
