import ChipGroup from '../../../components/ChipGroup';
import SliderField from '../../../components/SliderField';
import { setMotion } from '../../../stores/layerActions';
import { MOTIONS } from '../../../utils/canvas/motions';
import { percent } from './formats';
import TimingFields from './TimingFields';

const CHOICES = [
  { value: null, label: 'None' },
  ...Object.entries(MOTIONS).map(([value, { label }]) => ({ value, label })),
];

export default function MotionPanel({ layer: { id, motion } }) {
  const change = (part) => setMotion(id, { ...motion, ...part });
  return (
    <>
      <ChipGroup
        options={CHOICES}
        value={motion?.type ?? null}
        onChange={(type) => (type ? change({ type }) : setMotion(id, null))}
      />
      {motion && !MOTIONS[motion.type].hasNoAmount ? (
        <SliderField
          label="Amount"
          value={motion.amount}
          min={0.25}
          max={3}
          step={0.25}
          format={percent}
          onChange={(amount) => change({ amount })}
        />
      ) : null}
      {motion ? (
        <>
          <SliderField
            label="Times in a loop"
            value={motion.cycles}
            min={1}
            max={4}
            onChange={(cycles) => change({ cycles })}
          />
          <TimingFields />
        </>
      ) : null}
    </>
  );
}
