import { once } from '../../utils/once';

/** Resolves to React Native Skia's `{ Skia, ...enums }`. It loads on first use. */
export const loadSkia = once(() => import('@shopify/react-native-skia'));
