import { execFileSync } from 'node:child_process';

// poppler, qpdf and zbar, which share no code with the app.

const run = (program, args, input) =>
  execFileSync(program, args, { input, maxBuffer: 1 << 28, stdio: 'pipe' });

/** Each page's text, on one line. */
export const popplerText = (path) =>
  String(run('pdftotext', [path, '-']))
    .split('\f')
    .slice(0, -1)
    .map((page) => page.replace(/\s+/g, ' ').trim());

/** Each word's [left, top, right, bottom], in points. */
export const popplerWords = (path) =>
  String(run('pdftotext', ['-bbox', path, '-']))
    .match(/<word [^>]+/g)
    .map((word) => word.match(/-?[\d.]+/g).map(Number));

/** A PNG of a page as it is viewed. */
export const popplerPicture = (path, page, dotsPerInch = 144) =>
  run('pdftoppm', [
    '-png',
    '-cropbox',
    '-r',
    `${dotsPerInch}`,
    '-f',
    `${page}`,
    '-l',
    `${page}`,
    path,
  ]);

/** A PNG of a page as it is printed: without what is only for the screen. */
export const popplerPrint = (path, page) =>
  run(
    'pdftoppm',
    ['-png', '-r', '72', '-'],
    run('pdftocairo', ['-pdf', '-f', `${page}`, '-l', `${page}`, path, '-']),
  );

/** The rows that `pdfimages -list` prints, one for each picture drawn. */
export const popplerImages = (path) =>
  String(run('pdfimages', ['-list', path]))
    .trim()
    .split('\n')
    .slice(2);

export const popplerSizes = (path) =>
  [...String(run('pdfinfo', ['-l', '999', path])).matchAll(/size: +([\d.]+) x ([\d.]+)/g)].map(
    ([, width, height]) => [Number(width), Number(height)],
  );

/** Throws at any error or warning. */
export const qpdfCheck = (path) => run('qpdf', ['--check', path]);

/** The file with AES-256 encryption. It opens freely if `userPassword` is empty. */
export const qpdfEncrypted = (path, userPassword) =>
  run('qpdf', ['--encrypt', userPassword, 'owner', '256', '--modify=none', '--', path, '-']);

const qpdfJson = (path, key) => JSON.parse(run('qpdf', ['--json', `--json-key=${key}`, path]))[key];

/** Each bookmark as "<title> <page>", indented by its depth, with "+" if it is closed. */
export function qpdfBookmarks(path) {
  const lines =
    (indent) =>
    ({ title, destpageposfrom1: page, open, kids }) => [
      `${indent}${title} ${page ?? '-'}${open ? '' : ' +'}`,
      ...kids.flatMap(lines(`${indent}  `)),
    ];
  return qpdfJson(path, 'outlines').flatMap(lines(''));
}

/** The text of each attachment. */
export const qpdfAttachments = (path) =>
  Object.keys(qpdfJson(path, 'attachments')).map((key) =>
    String(run('qpdf', [`--show-attachment=${key}`, path])),
  );

export const zbarText = (png) =>
  String(run('zbarimg', ['-q', '--nodbus', '--raw', '--oneshot', 'png:-'], png)).trim();
