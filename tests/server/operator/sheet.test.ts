import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import jsQR from 'jsqr';
import { Fob } from '../../../server/src/db/models';
import { useServer } from '../support/server';
import { operatorOf } from './operator';

const server = useServer();
const operator = operatorOf(server);
let folder, path;

beforeEach(async () => {
  folder = await mkdtemp(join(tmpdir(), 'keygreet-'));
  path = join(folder, 'labels.pdf');
  await Fob.destroy({ where: {} });
});
afterEach(() => rm(folder, { recursive: true }));

const DPI = 200;
const pixels = (mm) => Math.round((mm * DPI) / 25.4);

async function print(pdf) {
  const library = await PDFiumLibrary.init();
  const document = await library.loadDocument(pdf);
  const pages = [];
  for (const page of document.pages()) {
    pages.push({
      text: page.getText(),
      ...(await page.render({ scale: DPI / 72, render: 'bitmap' })),
    });
  }
  document.destroy();
  library.destroy();
  return pages;
}

/** Scans one label, cut out where the label stock has it. */
function scanLabel(page, index) {
  const left = pixels(9.75 + (index % 4) * 48.26);
  const top = pixels(21.5 + Math.floor(index / 4) * 25.4);
  const [width, height] = [pixels(45.7), pixels(25.4)];
  const label = new Uint8ClampedArray(width * height * 4);
  for (let row = 0; row < height; row++) {
    const start = ((top + row) * page.width + left) * 4;
    label.set(page.data.subarray(start, start + width * 4), row * width * 4);
  }
  return jsQR(label, width, height)?.data;
}

test('every fob gets a label whose QR reads as its printed code', async () => {
  const codes = await operator.json('fobs', 'mint', '42', '--sheet', path);
  const pages = await print(await readFile(path));

  const a4 = {
    width: expect.closeTo(pixels(210), -1),
    height: expect.closeTo(pixels(297), -1),
  };
  expect(pages.map(({ width, height }) => ({ width, height }))).toEqual([
    a4,
    a4,
  ]);
  expect(pages.flatMap(({ text }) => text.match(/KG-\w{4}-\w{4}/g))).toEqual(
    codes,
  );
  expect(
    codes.map((_, index) =>
      scanLabel(pages[Math.floor(index / 40)], index % 40),
    ),
  ).toEqual(codes);
  expect(await Fob.count({ where: { code: codes } })).toBe(42);
});

test('a path that can’t be written mints nothing', async () => {
  const nowhere = join(folder, 'missing', 'labels.pdf');
  expect(
    await operator.mistake('fobs', 'mint', '3', '--sheet', nowhere),
  ).toContain(`${nowhere}: no such file or directory`);
  expect(await Fob.count()).toBe(0);
});

test('an existing file is kept, and nothing is minted', async () => {
  await writeFile(path, 'an earlier batch');
  expect(
    await operator.mistake('fobs', 'mint', '3', '--sheet', path),
  ).toContain('already exists');
  expect(await readFile(path, 'utf8')).toBe('an earlier batch');
  expect(await Fob.count()).toBe(0);
});

test('no sheet is left of fobs that the database refused', async () => {
  const { db } = server.context;
  await db.query('ALTER TABLE fobs ADD CONSTRAINT closed CHECK (false)');
  try {
    expect(
      await operator.mistake('fobs', 'mint', '3', '--sheet', path),
    ).toContain('closed');
  } finally {
    await db.query('ALTER TABLE fobs DROP CONSTRAINT closed');
  }
  expect(await readdir(folder)).toEqual([]);
});
