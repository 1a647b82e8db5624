import { StyleSheet } from 'react-native';
import Card from '../../components/Card';
import ChipGroup from '../../components/ChipGroup';
import Inline from '../../components/Inline';
import Segmented from '../../components/Segmented';
import { PAPERS } from '../../constants/export';
import { LABEL_GRIDS, PAPER_UNITS } from '../../constants/labels';
import { SPACE } from '../../constants/layout';
import { sidesText } from '../../utils/export/lengths';
import { CUSTOM_GRID, gridChanges, keepingPageFull } from '../../utils/labels/labelForm';
import { labelsPerPage } from '../../utils/labels/labelGrid';
import NumberField from './NumberField';

const PAPER_OPTIONS = Object.entries(PAPERS).map(([value, { label }]) => ({ value, label }));

const CUSTOM_ROWS = [
  { fields: { columns: 'Columns', rows: 'Rows' } },
  { fields: { width: 'Label width', height: 'Label height' }, isLength: true },
  { fields: { gapX: 'Gap across', gapY: 'Gap down' }, isLength: true },
];

const gridOptions = (paper) => [
  ...LABEL_GRIDS[paper]
    .map((grid, value) => ({ value, label: String(labelsPerPage(grid)) }))
    .sort((a, b) => a.label - b.label),
  { value: CUSTOM_GRID, label: 'Custom' },
];

/** The paper, and one of its common label grids or a custom one. */
export default function GridFields({ form: { control, values, change }, codeCount }) {
  const { paper, choice } = values;
  const unit = PAPER_UNITS[paper];
  const grid = LABEL_GRIDS[paper][choice];
  const chooseGrid = (...chosen) =>
    change(keepingPageFull(values, gridChanges(...chosen), codeCount));

  return (
    <Card>
      <Segmented
        label="Paper"
        options={PAPER_OPTIONS}
        value={paper}
        onChange={(next) => next !== paper && chooseGrid(next, 0)}
      />
      <ChipGroup
        label="Labels a page"
        hint={
          grid
            ? `${grid.columns} across and ${grid.rows} down, each ${sidesText(grid, unit)}, as on ${grid.stock}.`
            : 'The grid is centred on the page.'
        }
        options={gridOptions(paper)}
        value={choice}
        onChange={(next) =>
          next === CUSTOM_GRID ? change({ choice: next }) : chooseGrid(paper, next)
        }
      />
      {grid
        ? null
        : CUSTOM_ROWS.map(({ fields, isLength }, row) => (
            <Inline key={row} align="flex-start" gap={SPACE.md}>
              {Object.entries(fields).map(([name, label]) => (
                <NumberField
                  key={name}
                  {...{ control, name, label }}
                  unit={isLength ? unit : undefined}
                  style={styles.half}
                />
              ))}
            </Inline>
          ))}
    </Card>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
