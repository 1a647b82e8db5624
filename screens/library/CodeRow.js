import { useRouter } from 'expo-router';
import CodeCard from '../../components/CodeCard';
import IconButton from '../../components/IconButton';
import StarButton from './StarButton';

/** A code in the Library's list. While codes are being selected, `isSelected` is true or false. */
export default function CodeRow({ code, isSelected, onSelect }) {
  const router = useRouter();
  const select = () => onSelect(code.id);

  if (isSelected === undefined) {
    return (
      <CodeCard
        code={code}
        trailing={<StarButton code={code} />}
        onPress={() => router.push({ pathname: '/code', params: { id: code.id } })}
        onLongPress={select}
      />
    );
  }

  const tick = (
    <IconButton
      aria-hidden
      icon={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size={26}
      tone={isSelected ? 'accent' : 'muted'}
      repeatable
      onPress={select}
    />
  );
  return (
    <CodeCard
      code={code}
      role="checkbox"
      aria-checked={isSelected}
      repeatable
      trailing={tick}
      onPress={select}
    />
  );
}
