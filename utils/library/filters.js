import { CODE_FORMATS } from '../codes/formats';
import { CONTENT_TYPES, describePayload } from '../payloads/contentTypes';
import { unescapeValue } from '../payloads/taggedFields';
import { createSearch, foldText } from '../search';

const CODE_FILTERS = {
  all: { label: 'All', keeps: () => true },
  qr: { label: 'QR', keeps: (code) => code.kind === 'qr' },
  barcode: { label: 'Barcodes', keeps: (code) => code.kind === 'barcode' },
  saved: { label: 'Saved', keeps: (code) => code.saved },
  history: { label: 'History', keeps: (code) => code.source === 'scanned' },
  favorites: { label: 'Favourites', keeps: (code) => code.favorite },
};

export const byName = (folders) =>
  [...folders].sort((a, b) => (foldText(a.name) < foldText(b.name) ? -1 : 1));

/** The fixed filters, then one for each folder and for Unfiled, by id. */
export function filtersWith(folders) {
  if (folders.length === 0) return CODE_FILTERS;
  const ids = new Set(folders.map((folder) => folder.id));
  const byFolder = byName(folders).map(({ id, name }) => [
    id,
    { label: name, icon: 'folder-outline', keeps: (code) => code.folderId === id },
  ]);
  const unfiled = { label: 'Unfiled', keeps: (code) => !ids.has(code.folderId) };
  return { ...CODE_FILTERS, ...Object.fromEntries(byFolder), unfiled };
}

export const titleOf = (code) => code.name || describePayload(code.payload);

// The first field tagged S. Parsing every field takes several times as long, over thousands of codes.
const WIFI_NAME = /^\s*WIFI:(?:(?:[^;\\]|\\[^])*;)*?\s*S\s*:((?:[^;\\]|\\[^])*)/i;

// Wi-Fi passwords and ciphertext are not searched.
function openContentOf({ contentType, encrypted, payload }) {
  if (encrypted) return describePayload(payload);
  return contentType === 'wifi' ? unescapeValue(WIFI_NAME.exec(payload)?.[1] ?? '') : payload;
}

function searchTextOf(code) {
  const content = openContentOf(code);
  const kinds = `${CODE_FORMATS[code.format]?.label} ${CONTENT_TYPES[code.contentType]?.label}`;
  return `${code.name ?? ''} ${content} ${kinds}`;
}

export const searchCodes = createSearch(searchTextOf);
