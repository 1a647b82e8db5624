import { differsFrom, qrFormOf, qrFormSchema, textOf } from '../../../utils/codes/qrForm';

const sourceOf = (text) => ({ text, form: qrFormOf(text) });
const blank = sourceOf('');
const filled = (changes, source = blank) => ({ ...source.form, ...changes });

const faultsOf = (form, source = blank) =>
  qrFormSchema(form, source)
    .safeParse(form)
    .error?.issues.map(({ path }) => path.join('.')) ?? [];

test('a bare address becomes a link', () => {
  expect(textOf(filled({ url: { url: 'example.com' } }), blank)).toBe('https://example.com');
});

test('only the chosen type is checked and written', () => {
  const form = filled({ url: { url: 'not a link' }, text: { text: 'Hello' } });
  expect([textOf(form, blank), faultsOf(form)]).toEqual([
    undefined,
    expect.arrayContaining(['url.url']),
  ]);
  expect(textOf({ ...form, type: 'text' }, blank)).toBe('Hello');
  expect(faultsOf({ ...form, type: 'text' })).toEqual([]);
});

test.each([
  'MECARD:N:Doe,Jane;TEL:555 0100;BDAY:19900101;;',
  'BEGIN:VCARD\nVERSION:2.1\nTEL:ask at the desk\nEND:VCARD',
  'WIFI:T:WPA;S:Shop;P:short;;',
  'QE1:sealed twice',
])('restyling keeps %j exactly', (text) => {
  const source = sourceOf(text);
  expect(textOf(source.form, source)).toBe(text);
  expect(faultsOf(source.form, source)).toEqual([]);
});

test('edited content is written anew', () => {
  const source = sourceOf('MECARD:N:Doe,Jane;;');
  const form = filled({ contact: { ...source.form.contact, org: 'Acme' } }, source);
  expect(textOf(form, source)).toMatch(/^BEGIN:VCARD[^]*ORG:Acme/);
});

test.each([
  ['12345', '12345', ['secret.passphrase']],
  ['secret1', 'secret2', ['secret.repeated']],
  ['secret1', 'secret1 ', ['secret.repeated']],
  ['      ', '      ', []],
  ['caf\u00e9 1', 'cafe\u0301 1', []],
])('passphrases %j and %j have the faults %j', (passphrase, repeated, faults) => {
  const form = filled({
    url: { url: 'example.com' },
    secret: { isOn: true, passphrase, repeated },
  });
  expect(faultsOf(form)).toEqual(faults);
});

test('typing is a change, and looking at another type is not', () => {
  const contact = { ...blank.form.contact, phones: ['', undefined] };
  expect(differsFrom(filled({ type: 'contact', contact }), blank.form)).toBe(false);
  expect(differsFrom(filled({ text: { text: 'a' } }), blank.form)).toBe(true);
});
