import { useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import { MAX_LABELS } from '../../constants/labels';
import { useLoaded } from '../../hooks/useLoaded';
import { drawLabelCodes } from '../../services/labels/labelSheet';
import { codes } from '../../stores/codes';
import { AppError } from '../../utils/AppError';
import { countOf } from '../../utils/words';
import LabelsForm from './LabelsForm';
import WaitingPage from './WaitingPage';

function drawChosen(ids) {
  const items = ids.split(',').map(codes.find).filter(Boolean);
  if (items.length > MAX_LABELS) {
    throw new AppError('too-many', `A sheet holds ${countOf(MAX_LABELS, 'label')} at most.`);
  }
  // An empty task still lets the spinner turn between codes.
  return drawLabelCodes(items, {});
}

function problemOf({ value, error }) {
  if (!value && !error) return undefined;
  const reason = error?.message ?? value.leftOut[0];
  return reason
    ? { title: 'These labels can’t be made', hint: reason }
    : { title: 'No codes chosen', hint: 'Choose one or more codes in the Library.' };
}

export default function LabelsScreen() {
  const { ids = '' } = useLocalSearchParams();
  const drawn = useLoaded(useCallback(() => drawChosen(ids), [ids]));
  if (drawn.value?.entries.length > 0) return <LabelsForm {...drawn.value} />;
  return <WaitingPage title="Label sheet" problem={problemOf(drawn)} />;
}
