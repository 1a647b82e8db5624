import * as enums from '@shopify/react-native-skia/lib/commonjs/skia/types';
import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import startCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';

/** React Native Skia's drawing API on CanvasKit, without its React views. */
export async function skiaOn(options) {
  globalThis.CanvasKit = await startCanvasKit(options);
  return { ...enums, Skia: JsiSkApi(globalThis.CanvasKit) };
}
