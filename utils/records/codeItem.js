import { z } from 'zod';
import { EC_LEVELS } from '../../constants/codes';
import { EYE_SHAPES } from '../codes/eyeShapes';
import { MODULE_SHAPES } from '../codes/moduleShapes';
import { gradient, hexColor, id, timestamp } from './fields';

/** The spec's StyleJSON. Parsing a partial style fills in the defaults. */
export const styleSchema = z.object({
  fg: hexColor.default('#000000'),
  bg: hexColor.default('#FFFFFF'),
  transparentBg: z.boolean().default(false),
  gradient: gradient.nullish(),
  moduleShape: z.enum(Object.keys(MODULE_SHAPES)).default('square'),
  eyeShape: z.enum(Object.keys(EYE_SHAPES)).default('square'),
  eyeColor: hexColor.nullish(),
  logoUri: z.string().nullish(),
  margin: z.number().min(0).default(4),
  ecLevel: z.enum(Object.keys(EC_LEVELS)).default('M'),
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
