import { z } from 'zod';
import { SAMPLE_LINK } from '../../constants/designer';
import { styleSchema } from '../records/codeItem';
import { gradient, hexColor } from '../records/fields';
import { WHOLE_PHOTO } from './photoCrop';
import { SHAPES } from './shapes';

// Lengths in props are canvas pixels unless a comment says otherwise.

const share = z.number().min(0).max(1);
const shapeName = z.enum(Object.keys(SHAPES));
const flips = { flipX: z.boolean().default(false), flipY: z.boolean().default(false) };

/** A picture in the sandbox, with its size in pixels. */
const photo = z.object({
  uri: z.string(),
  width: z.number().positive(),
  height: z.number().positive(),
});

// A code is drawn as large as fits its box, quiet zone included. `style` may be partial.
const qrProps = z.object({
  payload: z.string().min(1).default(SAMPLE_LINK),
  style: styleSchema.prefault({}),
});

const barcodeProps = z.object({
  format: z.string(),
  payload: z.string().min(1),
  style: styleSchema.prefault({}),
});

const imageProps = z.object({
  photo,
  // 'fit' shows the whole crop inside the box; 'fill' covers the box and trims the rest.
  fit: z.enum(['fit', 'fill']).default('fill'),
  // The part of the photo in use, in shares of its sides.
  crop: z.object({ x: share, y: share, width: share, height: share }).default(WHOLE_PHOTO),
  ...flips,
});

// Text wraps at the width of its box, and shrinks from `size` until it fits inside.
const textProps = z.object({
  text: z.string(),
  font: z.string().default('inter'),
  bold: z.boolean().default(false),
  size: z.number().positive().default(64),
  color: hexColor.default('#000000'),
  align: z.enum(['left', 'center', 'right']).default('center'),
  verticalAlign: z.enum(['top', 'middle', 'bottom']).default('middle'),
  // These three are multiples of the font size, so they shrink with it.
  letterSpacing: z.number().default(0),
  lineHeight: z.number().positive().default(1.2),
  outline: z.object({ color: hexColor, width: z.number().min(0) }).nullish(),
  // While true, editing makes the box as tall as the text, in place of shrinking the text.
  autoHeight: z.boolean().default(false),
});

// Either a bundled sticker (`stickerId`) or a `photo` cut to a shape. It is fitted to its box.
const stickerProps = z
  .object({
    stickerId: z.string().nullish(),
    // Only for icons, which can be recoloured.
    color: hexColor.nullish(),
    photo: photo.nullish(),
    cutout: shapeName.nullish(),
    ...flips,
  })
  .refine((props) => props.stickerId || props.photo, 'A sticker needs an id or a photo');

// A shape fills its box, with the stroke inside it. A line is a bar as thick as its box is tall.
const shapeProps = z.object({
  shape: shapeName.default('rectangle'),
  // Null for no fill. A gradient takes the place of the fill colour.
  fill: hexColor.nullable().default('#000000'),
  gradient: gradient.nullish(),
  stroke: z.object({ color: hexColor, width: z.number().min(0) }).nullish(),
  // The corners of 'rounded' and 'bubble'.
  radius: z.number().min(0).default(40),
  // A star's tips, and how far in its notches cut: 24 tips at depth 0.12 make a seal.
  points: z.number().int().min(3).max(40).default(5),
  depth: share.default(0.55),
});

/**
 * `stretches` layers can change their proportions. `scaleProps(props, factor)` gives the props that
 * hold lengths, for a layer that has been scaled.
 */
export const LAYER_TYPES = {
  qr: { label: 'QR code', props: qrProps, isCode: true },
  barcode: { label: 'Barcode', props: barcodeProps, isCode: true },
  image: { label: 'Image', props: imageProps, stretches: true },
  text: {
    label: 'Text',
    props: textProps,
    stretches: true,
    scaleProps: ({ size }, factor) => ({ size: size * factor }),
  },
  sticker: { label: 'Sticker', props: stickerProps },
  shape: {
    label: 'Shape',
    props: shapeProps,
    stretches: true,
    scaleProps: ({ radius, stroke }, factor) => ({
      radius: radius * factor,
      stroke: stroke && { ...stroke, width: stroke.width * factor },
    }),
  },
};
