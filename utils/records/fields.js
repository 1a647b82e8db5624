import { z } from 'zod';

export const id = z.string().min(1);

/** An ISO 8601 instant in UTC, so that text order is time order. */
export const timestamp = z.string();

export const hexColor = z.string().regex(/^#[0-9a-f]{6}$/i);

export const gradient = z.object({ from: hexColor, to: hexColor, angle: z.number() });

export const now = () => new Date().toISOString();
