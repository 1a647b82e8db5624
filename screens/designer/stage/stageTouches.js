import {
  closeTool,
  editLayer,
  selectLayer,
  selectedLayerOf,
  useDesigner,
  useLiveCanvas,
} from '../../../stores/designer';
import { placeLayer } from '../../../stores/layerActions';
import { distance, minus } from '../../../utils/canvas/geometry';
import { beginGesture, tappedLayer } from '../../../utils/canvas/gestures';

const TAP_SLOP = 5;

// The touch in progress. It outlives the handlers, which are made anew if the keyboard or a panel
// resizes the stage under a finger.
let origin;
let startPoints;
let follow;
let isTap;

/** The responder props that turn touches, or a mouse, on a stage of this size into edits. */
export function stageTouches(stage) {
  const pointsOf = ({ nativeEvent }) =>
    nativeEvent.touches.slice(0, 2).map(({ pageX, pageY }) => minus([pageX, pageY], origin));

  function editor() {
    const design = useDesigner.getState();
    const { camera, gesture } = useLiveCanvas.getState();
    const selected = gesture?.layer ?? selectedLayerOf(design);
    return { canvas: design.canvas, selected, camera, stage };
  }

  function grant(event) {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    origin = [pageX - locationX, pageY - locationY];
    [startPoints, follow, isTap] = [pointsOf(event), undefined, true];
  }

  // A second finger turns a drag into a pinch, which carries on from where the layer is.
  function addFinger(event) {
    if (event.nativeEvent.touches.length !== 2) return;
    [startPoints, isTap] = [pointsOf(event), false];
    follow = beginGesture(editor(), startPoints);
  }

  function move(event) {
    const points = pointsOf(event);
    // The finger that stays after a pinch does nothing, or it would jog the layer as it lifts.
    if (points.length !== startPoints.length) return;
    if (isTap && distance(points[0], startPoints[0]) < TAP_SLOP) return;
    isTap = false;
    follow ??= beginGesture(editor(), startPoints);
    const outcome = follow(points);
    useLiveCanvas.setState(outcome.camera ? outcome : { gesture: outcome });
  }

  function tap() {
    const now = editor();
    const layer = tappedLayer(now, startPoints[0]);
    // A second tap opens the words of a text, or the content of a code.
    if (layer && layer === now.selected) return editLayer(layer);
    if (!layer) closeTool();
    return selectLayer(layer?.id ?? null);
  }

  function finish() {
    const { gesture } = useLiveCanvas.getState();
    if (!gesture) return;
    placeLayer(gesture.layer);
    useLiveCanvas.setState({ gesture: null });
  }

  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: grant,
    onResponderStart: addFinger,
    onResponderMove: move,
    onResponderRelease: () => (isTap ? tap() : finish()),
    onResponderTerminate: finish,
  };
}
