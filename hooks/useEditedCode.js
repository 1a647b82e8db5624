import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { codes } from '../stores/codes';
import { seededCode } from '../stores/editorSeed';

/** What an editor starts from: the CodeItem named by `id`, handed-over content, or nothing. */
export function useEditedCode() {
  const { id, seed } = useLocalSearchParams();
  return useState(() => codes.find(id) ?? seededCode(seed) ?? {})[0];
}
