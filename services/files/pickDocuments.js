import { getDocumentAsync } from 'expo-document-picker';

/** Opens the system's file picker. Resolves to `[{ name, location }]`, empty after a cancel. */
export async function pickDocuments({ type = '*/*', multiple = false } = {}) {
  const { assets } = await getDocumentAsync({ type, multiple, base64: false });
  return (assets ?? []).map(({ name, uri }) => ({ name, location: uri }));
}
