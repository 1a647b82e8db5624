import { angleOf, widthOf } from './boxes';
import { median, sum } from './statistics';

/** The slant that most of the boxes' length has, within a quarter turn of `near`. */
export function slantOf(boxes, near = 0) {
  const wrapped = (angle, center) => angle - Math.PI * Math.round((angle - center) / Math.PI);
  // Doubling the angles makes opposite directions add up.
  const pull = (part) => sum(boxes.map((box) => widthOf(box) * part(2 * angleOf(box))));
  const rough = Math.atan2(pull(Math.sin), pull(Math.cos)) / 2;
  return wrapped(
    median(boxes, (box) => wrapped(angleOf(box), rough), widthOf),
    near,
  );
}
