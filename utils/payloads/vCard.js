import { decodeHexRun, splitUnescaped } from './escapes';

// vCard 2.1, 3.0 and 4.0 are read; 3.0 is written.

const PROPERTY = /^(?:[\w-]+\.)?([\w-]+)((?:;(?:"[^"]*"|[^:"])*)?):([^]*)$/;
const QUOTED_PRINTABLE = /^[^:]*QUOTED-PRINTABLE/i;

const escapeText = (text) => text.replace(/[\\;,]/g, '\\$&').replace(/\r\n?|\n/g, '\\n');

const unescapeText = (text) =>
  text.replace(/\\([\\;,:nN])/g, (_, character) => (/n/i.test(character) ? '\n' : character));

/** Joins folded lines, and quoted-printable lines that end in a soft break. */
function logicalLines(card) {
  const lines = [];
  for (const line of card.split(/\r\n?|\n/)) {
    const last = lines[lines.length - 1] ?? '';
    if (last.endsWith('=') && QUOTED_PRINTABLE.test(last)) {
      lines[lines.length - 1] = last.slice(0, -1) + line;
    } else if (last && /^[ \t]/.test(line)) lines[lines.length - 1] += line.slice(1);
    else lines.push(line);
  }
  return lines;
}

/** The first card's properties, each as its name and its `;`-separated components. */
function readProperties(card) {
  const properties = [];
  for (const line of logicalLines(card)) {
    const [, name, parameters, value] = PROPERTY.exec(line) ?? [];
    if (name?.toUpperCase() === 'END') break;
    if (!name) continue;
    const decode = QUOTED_PRINTABLE.test(parameters)
      ? (text) => text.replace(/(?:=[0-9a-f]{2})+/gi, decodeHexRun).replace(/\r\n/g, '\n')
      : (text) => text;
    const components = splitUnescaped(value, ';').map((part) => decode(unescapeText(part)));
    properties.push({ name: name.toUpperCase(), components });
  }
  return properties;
}

export const joinParts = (parts, separator) =>
  parts
    .map((part) => part?.trim())
    .filter(Boolean)
    .join(separator);

export function parseVCard(text) {
  if (!/^BEGIN:VCARD\s/i.test(text)) return undefined;
  const properties = readProperties(text);
  const componentsOf = (name) =>
    properties.filter((property) => property.name === name).map(({ components }) => components);
  const all = (name) =>
    componentsOf(name)
      .map((components) => components.join(';').trim())
      .filter(Boolean);
  const [family, given, middle, prefix, suffix] = componentsOf('N')[0] ?? [];
  return {
    name: all('FN')[0] ?? joinParts([prefix, given, middle, family, suffix], ' '),
    org: joinParts(componentsOf('ORG')[0] ?? [], ', '),
    title: all('TITLE')[0] ?? '',
    phones: all('TEL').map((number) => number.replace(/^tel:/i, '')),
    emails: all('EMAIL').map((address) => address.replace(/^mailto:/i, '')),
    url: all('URL')[0] ?? '',
    address: joinParts(componentsOf('ADR')[0] ?? [], ', '),
    note: all('NOTE')[0] ?? '',
  };
}

export function writeVCard({ name, org, title, phones, emails, url, address, note }) {
  const words = name.split(/\s+/);
  const family = words.length > 1 ? words.pop() : '';
  const line = (property, value) => value && `${property}:${escapeText(value)}`;
  return [
    'BEGIN:VCARD',
    'VERSION:3.0',
    `N:${escapeText(family)};${escapeText(words.join(' '))};;;`,
    line('FN', name),
    line('ORG', org),
    line('TITLE', title),
    ...phones.map((number) => line('TEL', number)),
    ...emails.map((email) => line('EMAIL', email)),
    // A URL is not a text value: readers keep its backslashes, so only those are escaped.
    url && `URL:${url.replace(/\\/g, '\\\\')}`,
    address && `ADR:;;${escapeText(address)};;;;`,
    line('NOTE', note),
    'END:VCARD',
  ]
    .filter(Boolean)
    .join('\r\n');
}
