import { spellLines } from '../../../utils/text/spelling';

/** `unsure` lists the characters that were read with little confidence. */
function spelt(text, { unsure = '', curl } = {}) {
  const glyphOf = (char) => {
    const probability = unsure.includes(char) ? 0.7 : 0.99;
    return { char, probability, confidence: probability, curl: char === "'" ? curl : undefined };
  };
  const words = text.split(' ').map((word) => ({ glyphs: [...word].map(glyphOf) }));
  return spellLines([{ words }])[0]
    .words.map((word) => word.text)
    .join(' ');
}

test('a doubtful accent stays only on a page that has sure ones', () => {
  expect(spelt('a long wày', { unsure: 'à' })).toBe('a long way');
  expect(spelt('déjà vu', { unsure: 'à' })).toBe('déjà vu');
});

test('a page keeps to the style of quotation mark that its apostrophes have', () => {
  expect(spelt(`"it's” ''so''`, { curl: 3 })).toBe('“it’s” “so”');
  expect(spelt(`"it's” ''so''`, { curl: -8 })).toBe(`"it's" "so"`);
});

test.each([
  ['lntro', 'Intro'],
  ['famiIies', 'families'],
  ['$1O5.00', '$105.00'],
  ['2ð:15', '20:15'],
  ['_10/30/98 Name:___ 12[', '10/30/98 Name: 12'],
  ['***c****k**', '***********'],
  ['señor iHola!', 'señor ¡Hola!'],
])('%s is read as %s', (read, meant) => expect(spelt(read)).toBe(meant));

test('names and codes that only look like mistakes are left alone', () => {
  const text = 'señor llama iPhone LinkedIn AB0CD 5lbs Øre __init__ a_b ____ [1]';
  expect(spelt(text)).toBe(text);
});
