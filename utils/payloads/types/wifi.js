import { z } from 'zod';
import { utf8Bytes } from '../bytes';
import { afterPrefix, splitUnescaped } from '../escapes';
import { escapeValue, readTaggedFields, unescapeValue } from '../taggedFields';

export const PASSWORD_MASK = '••••••••';

const OPEN = 'nopass';
const MAX_NAME_BYTES = 32;

const SECURITIES = [
  { value: 'WPA', label: 'WPA/WPA2' },
  { value: 'SAE', label: 'WPA3' },
  { value: 'WEP', label: 'WEP' },
  { value: OPEN, label: 'None' },
];

const securityNamed = (value) => SECURITIES.find((security) => security.value === value);

// Generators put quotes round a value that could be taken for hexadecimal.
const unquote = (escaped) => unescapeValue(escaped.replace(/^"((?:[^"\\]|\\[^])+)"$/, '$1'));

function securityOf(written, password) {
  if (/^(nopass|none|open)$/i.test(written)) return OPEN;
  return written.toUpperCase() || (password ? 'WPA' : OPEN);
}

function passwordFault({ security, password }) {
  if (security === OPEN) return undefined;
  if (!password) return 'Enter the password, or choose None';
  const fitsWpa = /^([^]{8,63}|[0-9a-f]{64})$/i.test(password);
  return security === 'WPA' && !fitsWpa ? 'A WPA password has 8 to 63 characters' : undefined;
}

export const wifi = {
  label: 'Wi-Fi',
  icon: 'wifi-outline',
  tone: 'teal',
  parse(text) {
    const fields = readTaggedFields(afterPrefix(text, /^WIFI:/i) ?? '');
    const ssid = unquote(fields.firstEscaped('S'));
    if (!ssid) return undefined;
    const password = unquote(fields.firstEscaped('P'));
    const security = securityOf(fields.first('T').trim(), password);
    return { ssid, password, security, hidden: /^true$/i.test(fields.first('H').trim()) };
  },
  write: ({ ssid, password, security, hidden }) =>
    [
      `WIFI:T:${security};S:${escapeValue(ssid)};`,
      security === OPEN ? '' : `P:${escapeValue(password)};`,
      hidden ? 'H:true;' : '',
      ';',
    ].join(''),
  schema: z
    .object({
      ssid: z
        .string()
        .min(1, 'Enter the network’s name')
        .refine(
          (ssid) => utf8Bytes(ssid).length <= MAX_NAME_BYTES,
          `A network’s name holds at most ${MAX_NAME_BYTES} plain characters`,
        ),
      password: z.string(),
      security: z.enum(SECURITIES.map(({ value }) => value)),
      hidden: z.boolean(),
    })
    .superRefine((fields, context) => {
      const message = passwordFault(fields);
      if (message) context.addIssue({ code: 'custom', path: ['password'], message });
    }),
  emptyFields: { ssid: '', password: '', security: 'WPA', hidden: false },
  toForm: ({ security }) => ({ security: securityNamed(security) ? security : 'WPA' }),
  formFields: ({ security }) => [
    { name: 'ssid', label: 'Network name', kind: 'text', keyboard: 'verbatim' },
    { name: 'security', label: 'Security', kind: 'choice', options: SECURITIES },
    ...(security === OPEN ? [] : [{ name: 'password', label: 'Password', kind: 'secret' }]),
    { name: 'hidden', label: 'Hidden network', kind: 'switch' },
  ],
  summary: ({ ssid, password }) => (password ? `${ssid} · ${PASSWORD_MASK}` : ssid),
  details: ({ ssid, password, security, hidden }) => [
    { label: 'Network', value: ssid },
    { label: 'Password', value: password, isSecret: true },
    { label: 'Security', value: securityNamed(security)?.label ?? security },
    { label: 'Hidden', value: hidden ? 'Yes' : '' },
  ],
  conceal: (payload) =>
    splitUnescaped(payload, ';')
      .map((field) => field.replace(/^(\s*(?:WIFI:\s*)?P\s*:)[^]+/i, `$1${PASSWORD_MASK}`))
      .join(';'),
  actions: ({ ssid, password }) => [
    ...(password ? [{ label: 'Copy password', icon: 'key-outline', copy: password }] : []),
    { label: 'Copy network', icon: 'wifi-outline', copy: ssid },
  ],
};
