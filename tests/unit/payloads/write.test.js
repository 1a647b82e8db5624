import fc from 'fast-check';
import {
  CONTENT_TYPES,
  CREATABLE_TYPES,
  formOf,
  parsePayload,
} from '../../../utils/payloads/contentTypes';

const awkward = fc.constantFrom(...'\\;:,"%+&=?#()\n é茶', '🍵', 'P:', 'END:VCARD', '%20', 'n');
const anyText = fc.string({ unit: fc.oneof(awkward, fc.stringMatching(/^[a-z]$/)) });
const trimmed = anyText.map((text) => text.trim());
const number = fc.stringMatching(/^\+?\d{3,12}(,\d{1,3}#)?$/);
const degrees = (limit) => fc.integer({ min: -limit * 1e7, max: limit * 1e7 }).map((n) => n / 1e7);
const link = fc.webUrl({ withQueryParameters: true, withFragments: true });

const CONTENT = {
  url: { url: link },
  text: { text: anyText.map((text) => `Note ${text}`) },
  wifi: {
    ssid: fc.string({ unit: awkward, minLength: 1, maxLength: 3 }),
    password: fc.string({ unit: awkward, minLength: 8, maxLength: 8 }).map((s) => s.slice(0, 60)),
    security: fc.constantFrom('WPA', 'SAE', 'WEP'),
    hidden: fc.boolean(),
  },
  contact: {
    name: trimmed.filter(Boolean),
    org: trimmed,
    title: trimmed,
    phones: fc.array(number, { maxLength: 3 }),
    emails: fc.array(fc.emailAddress(), { maxLength: 3 }),
    url: fc.oneof(fc.constant(''), link),
    address: trimmed,
    note: trimmed,
  },
  email: { to: fc.emailAddress(), subject: anyText, body: anyText },
  phone: { number },
  sms: { number, body: anyText },
  geo: { lat: degrees(90), lng: degrees(180), place: trimmed },
};

function written(type, typed) {
  const { schema, emptyFields, write } = CONTENT_TYPES[type];
  return write(schema.parse({ ...emptyFields, ...typed }));
}

function errorOf(type, typed) {
  const { schema, emptyFields } = CONTENT_TYPES[type];
  const [{ path, message }] = schema.safeParse({ ...emptyFields, ...typed }).error.issues;
  return `${path.join('.')}: ${message}`;
}

describe.each(CREATABLE_TYPES)('%s', (type) => {
  const { write, schema, emptyFields, formFields } = CONTENT_TYPES[type];

  test('writing then parsing returns the input, and so does a trip through the form', () =>
    fc.assert(
      fc.property(fc.record(CONTENT[type]), (fields) => {
        const payload = write(fields);
        expect(parsePayload(payload)).toMatchObject({ type, ...fields });
        expect(written(type, formOf(payload).values)).toBe(payload);
      }),
      { numRuns: 300 },
    ));

  test('the form has a field for every value, and is refused while empty', () => {
    const names = formFields(emptyFields).map(({ name }) => name.split('.')[0]);
    expect(names.sort()).toEqual(Object.keys(emptyFields).sort());
    expect(schema.safeParse(emptyFields).success).toBe(false);
  });
});

test.each([
  ['url', { url: ' example.com ' }, 'https://example.com'],
  ['url', { url: 'example.com:8080/menu' }, 'https://example.com:8080/menu'],
  ['url', { url: 'http://example.com' }, 'http://example.com'],
  ['phone', { number: '+1 202 555-0100' }, 'tel:+1202555-0100'],
  ['url', { url: '\u200Bexample.com' }, 'https://example.com'],
  ['url', { url: 'http://intranet/menu' }, 'http://intranet/menu'],
  ['url', { url: '192.168.1.1' }, 'https://192.168.1.1'],
  ['phone', { number: '\u202A+44 (0)20 7123\u20114567\u202C' }, 'tel:+44207123-4567'],
  ['phone', { number: '(+44) 20 7123' }, 'tel:+44207123'],
  ['geo', { lat: '48.8584, -2.2945' }, 'geo:48.8584,-2.2945'],
  ['geo', { lat: '33.85° S', lng: '151.2°e' }, 'geo:-33.85,151.2'],
  ['phone', { number: '*100#' }, 'tel:*100%23'],
  ['wifi', { ssid: 'Guest', security: 'nopass', password: 'old' }, 'WIFI:T:nopass;S:Guest;;'],
  ['geo', { lat: '-33,85', lng: '0.0000001' }, 'geo:-33.85,0.0000001'],
  [
    'contact',
    { name: 'Ada May Sample', phones: ['', '555'] },
    'BEGIN:VCARD\r\nVERSION:3.0\r\nN:Sample;Ada May;;;\r\nFN:Ada May Sample\r\nTEL:555\r\nEND:VCARD',
  ],
])('%s %j is written as %j', (type, typed, payload) => {
  expect(written(type, typed)).toBe(payload);
});

test.each([
  ['url', {}, 'url: Enter a web address'],
  ['url', { url: 'javascript:alert(1)' }, 'url: Use a web address like example.com/menu'],
  ['url', { url: 'example.com/my menu' }, 'url: A link has no spaces. Write a space as %20'],
  ...['menu', 'example,com', 'https//example.com', 'https://https://a.com', 'ada@example.com'].map(
    (url) => ['url', { url }, 'url: Use a web address like example.com/menu'],
  ),
  ['email', { to: 'mailto:ada@example.com' }, 'to: Use an address like name@example.com'],
  ['geo', { lat: '-33 S', lng: '0' }, 'lat: Enter a latitude from -90 to 90'],
  ['wifi', { ssid: 'Shop', password: 'short' }, 'password: A WPA password has 8 to 63 characters'],
  ['wifi', { ssid: 'Shop' }, 'password: Enter the password, or choose None'],
  ['email', { to: 'ada@' }, 'to: Use an address like name@example.com'],
  [
    'contact',
    { name: 'A', phones: ['1', 'x'] },
    'phones.1: Use digits, with + before a country code',
  ],
  ['geo', { lat: '91', lng: '0' }, 'lat: Enter a latitude from -90 to 90'],
])('%s %j is refused with its cause', (type, typed, error) => {
  expect(errorOf(type, typed)).toBe(error);
});
