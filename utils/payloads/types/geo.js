import { z } from 'zod';
import { percentEncode, queryValue, splitOnce } from '../escapes';
import { trimmedText } from '../inputRules';

const DEGREES = String.raw`\s*([+-]?(?:\d+(?:\.\d*)?|\.\d+))\s*`;
const GEO_LINK = new RegExp(`^geo:${DEGREES},${DEGREES}(?:,${DEGREES})?(?:;[^?]*)?$`, 'i');
const PINNED_PLACE = new RegExp(`^${DEGREES},${DEGREES}(?:\\(([^]*)\\))?$`);

// `String(1e-7)` has an exponent, which no map understands.
const plainDegrees = (degrees) => degrees.toFixed(8).replace(/\.?0+$/, '');

const positionOf = ({ lat, lng }) => `${plainDegrees(lat)},${plainDegrees(lng)}`;

// Android writes a search as geo:0,0?q=words, where 0,0 stands for no position.
const isSearch = ({ lat, lng, place }) => Boolean(place) && lat === 0 && lng === 0;

const degreesUpTo = (limit, name) => {
  const message = `Enter a ${name} from -${limit} to ${limit}`;
  return trimmedText
    .regex(/^[+\-−]?(\d+([.,]\d*)?|[.,]\d+)$/, message)
    .transform((typed) => Number(typed.replace(',', '.').replace('−', '-')))
    .refine((degrees) => Math.abs(degrees) <= limit, message);
};

function geoLink(fields) {
  const position = positionOf(fields);
  if (!fields.place) return `geo:${position}`;
  const place = percentEncode(fields.place);
  return `geo:${position}?q=${isSearch(fields) ? place : `${position}(${place})`}`;
}

// iOS has no app for geo: links.
function appleMapsLink(fields) {
  const query = `q=${percentEncode(fields.place || positionOf(fields))}`;
  return isSearch(fields) ? `maps://?${query}` : `maps://?ll=${positionOf(fields)}&${query}`;
}

const describePosition = (fields) =>
  isSearch(fields) ? '' : positionOf(fields).replace(',', ', ');

export const geo = {
  label: 'Location',
  icon: 'location-outline',
  tone: 'danger',
  parse(text) {
    const [path, query] = splitOnce(text.trimEnd(), '?');
    const position = GEO_LINK.exec(path);
    if (!position) return undefined;
    const search = queryValue(query.replace(/\+/g, ' '), 'q');
    const pin = PINNED_PLACE.exec(search);
    const [lat, lng] = (pin ?? position).slice(1, 3).map(Number);
    const place = pin ? (pin[3] ?? '') : search;
    return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && { lat, lng, place };
  },
  write: geoLink,
  schema: z.object({
    lat: degreesUpTo(90, 'latitude'),
    lng: degreesUpTo(180, 'longitude'),
    place: trimmedText,
  }),
  emptyFields: { lat: '', lng: '', place: '' },
  toForm: ({ lat, lng }) => ({ lat: plainDegrees(lat), lng: plainDegrees(lng) }),
  formFields: () => [
    { name: 'lat', label: 'Latitude', kind: 'text', keyboard: 'signed', placeholder: '48.8584' },
    { name: 'lng', label: 'Longitude', kind: 'text', keyboard: 'signed', placeholder: '2.2945' },
    { name: 'place', label: 'Place name (optional)', kind: 'text' },
  ],
  summary: (fields) => [fields.place, describePosition(fields)].filter(Boolean).join(' · '),
  details: (fields) => [
    { label: 'Place', value: fields.place },
    { label: 'Position', value: describePosition(fields) },
  ],
  actions: (fields, platform) => [
    {
      label: 'Open map',
      icon: 'map-outline',
      open: platform === 'ios' ? appleMapsLink(fields) : geoLink(fields),
    },
  ],
};
