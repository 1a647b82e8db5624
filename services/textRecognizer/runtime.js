/** Resolves to ONNX Runtime's `{ InferenceSession, Tensor }`. Models run off the JavaScript thread. */
export const loadRuntime = () => import('onnxruntime-react-native');
