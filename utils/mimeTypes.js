const MIME_TYPES = {
  png: 'image/png',
  jpg: 'image/jpeg',
  jpeg: 'image/jpeg',
  gif: 'image/gif',
  svg: 'image/svg+xml',
  pdf: 'application/pdf',
  csv: 'text/csv',
  txt: 'text/plain',
  vcf: 'text/x-vcard',
};

const extensionOf = (name) => name.slice(name.lastIndexOf('.') + 1).toLowerCase();

export const mimeTypeOf = (name) => MIME_TYPES[extensionOf(name)] ?? 'application/octet-stream';
