import { z } from 'zod';
import { percentEncode, queryValue, splitOnce } from '../escapes';
import { pastedText, trimmedText } from '../inputRules';

const DEGREES = String.raw`\s*([+-]?(?:\d+(?:\.\d*)?|\.\d+))\s*`;
const GEO_LINK = new RegExp(`^geo:${DEGREES},${DEGREES}(?:,${DEGREES})?(?:;[^?]*)?$`, 'i');
const PINNED_PLACE = new RegExp(`^${DEGREES},${DEGREES}(?:\\(([^]*)\\))?$`);

// `String(1e-7)` has an exponent, which no map understands.
const plainDegrees = (degrees) => degrees.toFixed(8).replace(/\.?0+$/, '');

const positionOf = ({ lat, lng }) => `${plainDegrees(lat)},${plainDegrees(lng)}`;

// Android writes a search as geo:0,0?q=words, where 0,0 stands for no position.
const isSearch = ({ lat, lng, place }) => Boolean(place) && lat === 0 && lng === 0;

/** Decimal degrees, signed or followed by one of the two compass letters in `sides`. */
const degreesUpTo = (limit, name, sides) => {
  const message = `Enter a ${name} from -${limit} to ${limit}`;
  const number = String.raw`(\d+([.,]\d*)?|[.,]\d+)°?`;
  function toDegrees(typed) {
    const size = parseFloat(typed.replace(/^[+\-−]/, '').replace(',', '.'));
    return /^[-−]|[SW]$/i.test(typed) ? -size : size;
  }
  return pastedText
    .regex(new RegExp(`^([+\\-−]?${number}|${number} ?[${sides}])$`, 'i'), message)
    .transform(toDegrees)
    .refine((degrees) => Math.abs(degrees) <= limit, message);
};

/** Maps copy a position as one text, `48.8584, 2.2945`, which is pasted into the first field. */
function withPairSplit(fields) {
  const [, lat, lng] = /^([^,]*\.[^,]*),([^,]*\.[^,]*)$/.exec(fields.lat) ?? [];
  return lat && !fields.lng.trim() ? { ...fields, lat, lng } : fields;
}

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
  schema: z.preprocess(
    withPairSplit,
    z.object({
      lat: degreesUpTo(90, 'latitude', 'NS'),
      lng: degreesUpTo(180, 'longitude', 'EW'),
      place: trimmedText,
    }),
  ),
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
