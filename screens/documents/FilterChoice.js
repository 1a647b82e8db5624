import Segmented from '../../components/Segmented';
import { PAGE_FILTERS } from '../../constants/documents';

const OPTIONS = Object.entries(PAGE_FILTERS).map(([value, { label }]) => ({ value, label }));

export default function FilterChoice(props) {
  return <Segmented options={OPTIONS} {...props} />;
}
