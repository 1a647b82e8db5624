import { memo, useMemo } from 'react';
import ChipGroup from '../../components/ChipGroup';
import { useLibraryView } from '../../stores/libraryView';

const choose = (filterId) => useLibraryView.setState({ filterId });

function FilterChips({ filters, filterId, codes }) {
  const options = useMemo(
    () =>
      Object.entries(filters).map(([value, { label, icon, keeps }]) => ({
        value,
        label,
        icon,
        count: codes.filter(keeps).length,
      })),
    [filters, codes],
  );
  return <ChipGroup scroll options={options} value={filterId} onChange={choose} />;
}

export default memo(FilterChips);
