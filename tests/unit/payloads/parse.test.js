import fc from 'fast-check';
import { CONTENT_TYPES, describePayload, parsePayload } from '../../../utils/payloads/contentTypes';
import cases from './payloads.json';

const card = (...lines) => ['BEGIN:VCARD', 'VERSION:3.0', ...lines, 'END:VCARD'].join('\r\n');

test.each(cases)('$why', ({ text, expect: fields }) => {
  expect(parsePayload(text)).toMatchObject(fields);
});

describe('fields are split, not searched for', () => {
  test.each([
    ['WIFI:S:Home;T:WPA;P:pa\\;ss;;', { password: 'pa;ss' }],
    ['WIFI:S:a\\:b;T:WPA;P:c\\\\d;;', { ssid: 'a:b', password: 'c\\d' }],
    ['WIFI:S:Shop:1;T:WPA;P:secret;;', { ssid: 'Shop:1', password: 'secret' }],
    ['WIFI:S:"ABCD";P:"12345678";;', { ssid: 'ABCD', password: '12345678', security: 'WPA' }],
    ['WIFI:S:Home;P:back\\slash\r\n', { password: 'back\\slash' }],
    [card('N:Doe;Jane;;;'), { name: 'Jane Doe' }],
    [
      card('FN:Jane', 'ADR;TYPE=WORK:;;1 High St;Leeds;;LS1;UK', 'TEL:5550100'),
      { address: '1 High St, Leeds, LS1, UK', phones: ['5550100'] },
    ],
    [card('FN:Jane', 'NOTE:One long', '  line'), { note: 'One long line' }],
    [card('FN;CHARSET=UTF-8:Zoë'), { name: 'Zoë' }],
    [card('ORG:Grand Hotel', 'TITLE:Porter'), { org: 'Grand Hotel', phones: [] }],
    [card('FN;CHARSET=ISO-8859-1;QUOTED-PRINTABLE:Ren=E9'), { name: 'René' }],
    [`${card('FN:First')}\n${card('FN:Second', 'TEL:1')}`, { name: 'First', phones: [] }],
    ['MECARD:N:Doe,Jane;TEL:1;TEL:2;;', { phones: ['1', '2'] }],
    ['MECARD:N:Jane;URL:https\\://example.com;;', { url: 'https://example.com' }],
    ['mailto:a@example.com?subject=C++%20help', { subject: 'C++ help' }],
    ['mailto:a%2Btag@example.com', { to: 'a+tag@example.com' }],
    ['SMTP:a@example.com:Hello:At 10:30', { type: 'email', subject: 'Hello', body: 'At 10:30' }],
    ['sms:+15550100?body=50% off', { type: 'sms', body: '50% off' }],
    ['sms:+15550100&body=Hi', { number: '+15550100', body: 'Hi' }],
    ['SMSTO:+15550100:One\nTwo', { type: 'sms', body: 'One\nTwo' }],
    ['geo:48.2010,16.3695,183', { type: 'geo', lat: 48.201, lng: 16.3695 }],
    ['geo:48.2010,16.3695;u=40', { type: 'geo', lat: 48.201, lng: 16.3695 }],
    ['geo:0,0?q=48.2,16.3(Opera+House)', { lat: 48.2, lng: 16.3, place: 'Opera House' }],
  ])('%j', (text, fields) => expect(parsePayload(text)).toMatchObject(fields));
});

test.each([
  'Tel: 555 0100, ask for reception',
  'SMS: reply by Friday',
  'WIFI: ask at the desk',
  'mailto:',
  'BEGIN:VCARD\nEND:VCARD',
  'www.example.com',
  'https://example.com is our site',
  ' QE1:AAAA',
  '',
])('%j is plain text, unchanged', (text) => {
  expect(parsePayload(text)).toEqual({ type: 'text', text });
});

test('nothing that reads a payload ever throws', () => {
  const prefixes = ['http://', 'WIFI:S:', 'BEGIN:VCARD\nFN:', 'MECARD:N:', 'MATMSG:TO:', 'mailto:'];
  const morePrefixes = ['tel:1', 'sms:1', 'SMSTO:', 'geo:1,2', 'geo:0,0?q=', 'QE1:', 'www.', ''];
  const pieces = fc.constantFrom(...'\\;:,%=?&@"\n\r /#.a1', '%E9', '\uD83C', '\u202E', 'URL:');
  const tail = fc.oneof(fc.string({ unit: pieces }), fc.string({ unit: 'binary' }));
  fc.assert(
    fc.property(fc.constantFrom(...prefixes, ...morePrefixes), tail, (prefix, rest) => {
      const payload = prefix + rest;
      const content = parsePayload(payload);
      const { details, actions } = CONTENT_TYPES[content.type];
      expect(describePayload(payload)).toMatch(/^[^\r\n\u202E]+$/);
      details(content).forEach(({ value }) => expect(typeof value).toBe('string'));
      const links = actions(content, 'android', payload).flatMap(({ open }) => open ?? []);
      links.forEach((link) => expect(link).toMatch(/^(https?|tel|sms|mailto|geo):/));
    }),
    { numRuns: 3000 },
  );
});

test('lists show no Wi-Fi password and nothing of an encrypted code', () => {
  const wifi = 'WIFI:T:WPA;S:Shop;P:open\\;sesame;;';
  expect(describePayload(wifi)).toBe('Shop · ••••••••');
  expect(CONTENT_TYPES.wifi.conceal(wifi)).toBe('WIFI:T:WPA;S:Shop;P:••••••••;;');
  expect(describePayload('QE1:c2VjcmV0')).toBe('Encrypted code');
});
