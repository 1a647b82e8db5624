import { z } from 'zod';
import {
  FRAME_DELAY,
  MAX_CANVAS_SIDE,
  MAX_FRAMES,
  MAX_LAYERS,
  MIN_CANVAS_SIDE,
} from '../../constants/designer';
import { gradient, hexColor, id } from '../records/fields';
import { LAYER_TYPES } from './layerTypes';
import { MOTIONS } from './motions';

export const motionSchema = z.object({
  type: z.enum(Object.keys(MOTIONS)),
  // Whole cycles in one loop of the design, so that the loop closes.
  cycles: z.number().int().min(1).max(4).default(1),
  // How far it moves: 1 is the usual distance.
  amount: z.number().min(0).max(3).default(1),
  // The share of a cycle by which it runs ahead, so that neighbours need not move in step.
  phase: z.number().min(0).max(1).default(0),
});

const layerFields = {
  id: id.optional(),
  // The top left corner and size of the box before it is turned, in canvas pixels.
  x: z.number(),
  y: z.number(),
  w: z.number().positive(),
  h: z.number().positive(),
  // Degrees clockwise about the centre of the box.
  rotation: z.number().default(0),
  opacity: z.number().min(0).max(1).default(1),
  // Higher is nearer. Layers without one lie in the order given, the first at the back.
  z: z.number().optional(),
  motion: motionSchema.nullish(),
  // A locked layer ignores taps on the canvas, which suits a backdrop.
  locked: z.boolean().default(false),
  hidden: z.boolean().default(false),
};

export const layerSchema = z.discriminatedUnion(
  'type',
  Object.entries(LAYER_TYPES).map(([type, { props }]) =>
    z.object({ type: z.literal(type), ...layerFields, props }),
  ),
);

function inDrawingOrder(layers) {
  return layers
    .map((layer, index) => ({ ...layer, id: layer.id ?? `layer-${index}`, z: layer.z ?? index }))
    .sort((a, b) => a.z - b.z)
    .map((layer, index) => ({ ...layer, z: index }));
}

const side = z.number().int().min(MIN_CANVAS_SIDE).max(MAX_CANVAS_SIDE);

/**
 * The spec's CanvasJSON. Everything that takes a canvas expects one that has been through
 * `canvasSchema.parse`, which fills in defaults and ids and sorts the layers from back to front.
 */
export const canvasSchema = z.object({
  width: side,
  height: side,
  background: hexColor.default('#FFFFFF'),
  // Either of these takes the place of the background colour.
  gradient: gradient.nullish(),
  transparent: z.boolean().default(false),
  layers: z.array(layerSchema).max(MAX_LAYERS).default([]).transform(inDrawingOrder),
  // The length of one loop. With 1 the design is static, and motions do nothing.
  frames: z.number().int().min(1).max(MAX_FRAMES).default(1),
  // Milliseconds from one frame to the next.
  frameDelay: z
    .number()
    .min(FRAME_DELAY.min)
    .max(FRAME_DELAY.max)
    .multipleOf(FRAME_DELAY.step)
    .default(FRAME_DELAY.initial),
});
