import { compose, rotation, scaling, translation } from '../scene/matrix';

const wave = (t) => Math.sin(t * 2 * Math.PI);

/** Rises from 0 to 1 and falls back. */
const swell = (t) => (1 - Math.cos(t * 2 * Math.PI)) / 2;

/**
 * `at(t, amount, reach)` is how a layer differs from rest when `t` of a cycle has passed; `reach`
 * is a distance that suits the layer's size. Each is at rest at both ends, so loops have no jump.
 */
export const MOTIONS = {
  pulse: { label: 'Pulse', at: (t, amount) => ({ scale: 1 + 0.12 * amount * swell(t) }) },
  spin: { label: 'Spin', hasNoAmount: true, at: (t) => ({ turn: 360 * t }) },
  bounce: {
    label: 'Bounce',
    at: (t, amount, reach) => ({ dy: -8 * reach * amount * t * (1 - t) }),
  },
  float: { label: 'Float', at: (t, amount, reach) => ({ dy: -0.7 * reach * amount * wave(t) }) },
  fade: { label: 'Fade', at: (t, amount) => ({ fade: Math.min(1, 0.8 * amount) * swell(t) }) },
  slide: { label: 'Slide', at: (t, amount, reach) => ({ dx: 1.5 * reach * amount * wave(t) }) },
  blink: { label: 'Blink', hasNoAmount: true, at: (t) => ({ fade: t >= 0.5 && t < 0.8 ? 1 : 0 }) },
  swing: { label: 'Swing', at: (t, amount) => ({ turn: 10 * amount * wave(t) }) },
};

function offsetAt({ motion, w, h }, frame, frames) {
  if (!motion || frames <= 1) return {};
  const t = (((frame * motion.cycles) % frames) / frames + motion.phase) % 1;
  return MOTIONS[motion.type].at(t, motion.amount, Math.sqrt(w * h) / 10);
}

/** Where a layer's centre is at a frame, and how it is turned, scaled and faded. */
export function poseAt(layer, frame, frames) {
  const { dx = 0, dy = 0, turn = 0, scale = 1, fade = 0 } = offsetAt(layer, frame, frames);
  return {
    x: layer.x + layer.w / 2 + dx,
    y: layer.y + layer.h / 2 + dy,
    rotation: layer.rotation + turn,
    scale,
    opacity: layer.opacity * (1 - fade),
  };
}

/** From the layer's own box to the canvas. */
export const poseMatrix = ({ w, h }, pose) =>
  compose(
    translation(pose.x, pose.y),
    rotation(pose.rotation),
    scaling(pose.scale),
    translation(-w / 2, -h / 2),
  );
