import { z } from 'zod';
import { gradient, hexColor, id, timestamp } from './fields';

/** The spec's StyleJSON. Parsing a partial style fills in the defaults. */
export const styleSchema = z.object({
  fg: hexColor.default('#000000'),
  bg: hexColor.default('#FFFFFF'),
  transparentBg: z.boolean().default(false),
  gradient: gradient.nullish(),
  moduleShape: z.string().default('square'),
  eyeShape: z.string().default('square'),
  eyeColor: hexColor.nullish(),
  logoUri: z.string().nullish(),
  margin: z.number().default(4),
  ecLevel: z.enum(['L', 'M', 'Q', 'H']).default('M'),
  showText: z.boolean().default(true),
});

export const DEFAULT_STYLE = styleSchema.parse({});

export const codeItemSchema = z.object({
  id,
  kind: z.enum(['qr', 'barcode']),
  format: z.string(),
  payload: z.string(),
  contentType: z.string(),
  encrypted: z.boolean(),
  style: styleSchema,
  templateId: z.string().nullish(),
  favorite: z.boolean(),
  folderId: z.string().nullish(),
  source: z.enum(['created', 'scanned']),
  saved: z.boolean(),
  name: z.string().nullish(),
  createdAt: timestamp,
  updatedAt: timestamp,
});
