import { translation } from '../scene/matrix';
import { gradientAcross, groupNode, pathNode } from '../scene/nodes';
import { SHAPES } from './shapes';

/** A shape layer's drawing. The outline is drawn in by half the stroke, to keep inside the box. */
export function shapeNodes({ w, h, props }) {
  const strokeWidth = Math.min(props.stroke?.width ?? 0, w / 2, h / 2);
  const [width, height] = [w - strokeWidth, h - strokeWidth];
  const fill = props.gradient ? gradientAcross({ width, height }, props.gradient) : props.fill;
  const join = props.shape === 'rectangle' ? 'miter' : 'round';
  const shape = pathNode(SHAPES[props.shape].outline(width, height, props), {
    ...(fill && { fill }),
    ...(strokeWidth > 0 && { stroke: { color: props.stroke.color, width: strokeWidth, join } }),
  });
  if (strokeWidth === 0) return [shape];
  return [groupNode([shape], { matrix: translation(strokeWidth / 2, strokeWidth / 2) })];
}
