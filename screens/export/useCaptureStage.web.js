/** view-shot paints an opaque background in browsers, so there Skia draws every image. */
export const useCaptureStage = () => ({ stage: null, capture: undefined });
