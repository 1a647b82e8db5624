import { z } from 'zod';
import { MAX_CANVAS_SIDE, MAX_NAME_LENGTH, MIN_CANVAS_SIDE } from '../../constants/designer';

const SIDE_RULE = `Enter a whole number from ${MIN_CANVAS_SIDE} to ${MAX_CANVAS_SIDE}.`;

const typedSide = z
  .string()
  .trim()
  .regex(/^\d+$/, SIDE_RULE)
  .transform(Number)
  .refine((side) => side >= MIN_CANVAS_SIDE && side <= MAX_CANVAS_SIDE, SIDE_RULE);

export const customSizeSchema = z.object({ width: typedSide, height: typedSide });

/** What is wrong with the name of a design or template, if anything. */
export function nameProblem(name) {
  if (name === '') return 'Enter a name.';
  return name.length > MAX_NAME_LENGTH ? `Use up to ${MAX_NAME_LENGTH} characters.` : undefined;
}
