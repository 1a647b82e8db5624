import IconButton from '../../components/IconButton';
import { toggleFavorite } from '../../stores/codeActions';
import { titleOf } from '../../utils/library/filters';

export default function StarButton({ code }) {
  return (
    <IconButton
      icon={code.favorite ? 'star' : 'star-outline'}
      tone={code.favorite ? 'warning' : 'muted'}
      label={`${code.favorite ? 'Unstar' : 'Star'} ${titleOf(code)}`}
      repeatable
      onPress={() => toggleFavorite(code)}
    />
  );
}
