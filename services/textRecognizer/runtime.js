/** Resolves to ONNX Runtime's `{ InferenceSession, Tensor }`. Models run off the JavaScript thread. */
export const loadRuntime = async () => require('onnxruntime-react-native');
