import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { SwipeListView, SwipeRow } from 'react-native-swipe-list-view';
import { SPACE } from '../constants/layout';
import { useTheme } from '../contexts/theme';
import Icon from './Icon';
import Tappable from './Tappable';

const OPEN_WIDTH = 76;

const hasChanged = (was, now) => was.item !== now.item || was.renderItem !== now.renderItem;

/** What lies under a row is drawn after the row itself. */
function Underside({ children }) {
  const isDrawn = useDeferredValue(true, false);
  return isDrawn ? <View style={styles.actions}>{children}</View> : null;
}

function SwipeAction({ icon, fill, ...props }) {
  const { colors } = useTheme();
  return (
    // VoiceOver would otherwise tap the row that lies over the button.
    <Tappable
      onAccessibilityTap={props.onPress}
      style={[styles.action, { backgroundColor: colors[fill] }]}
      {...props}
    >
      <Icon name={icon} size={24} tone="onFill" />
    </Tappable>
  );
}

/**
 * A virtualised list of records. Swiping a row left uncovers `onDelete`, and right `onFavorite`.
 * `renderItem(record)` gives a ListCard, and `labelOf(record)` names it for screen readers. A
 * row is drawn again only when its record or `renderItem` changes, so a long list keeps that stable.
 */
export default function SwipeList({
  data,
  renderItem,
  labelOf,
  onDelete,
  canDelete = () => true,
  onFavorite,
  header,
  empty,
  bottomPadding = SPACE.lg,
  ...props
}) {
  function renderActions(item, rows) {
    const closing = (action) => () => {
      rows[item.id]?.closeRow();
      return action(item);
    };
    return (
      <Underside>
        <SwipeAction
          icon="trash"
          fill="dangerFill"
          label={`Delete ${labelOf(item)}`}
          onPress={closing(onDelete)}
        />
        {onFavorite ? (
          <SwipeAction
            icon={item.favorite ? 'star-outline' : 'star'}
            fill="accentFill"
            label={`${item.favorite ? 'Unfavourite' : 'Favourite'} ${labelOf(item)}`}
            onPress={closing(onFavorite)}
          />
        ) : null}
      </Underside>
    );
  }

  const renderRow = ({ item }, rows) => (
    <SwipeRow
      item={{ item, renderItem }}
      shouldItemUpdate={hasChanged}
      leftOpenValue={OPEN_WIDTH}
      rightOpenValue={-OPEN_WIDTH}
      disableLeftSwipe={!canDelete(item)}
      disableRightSwipe={!onFavorite}
      recalculateHiddenLayout
    >
      {canDelete(item) ? renderActions(item, rows) : <View />}
      <View>{renderItem(item)}</View>
    </SwipeRow>
  );

  return (
    <SwipeListView
      data={data}
      keyExtractor={(item) => item.id}
      renderItem={renderRow}
      closeOnRowBeginSwipe
      initialNumToRender={8}
      maxToRenderPerBatch={4}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      contentContainerStyle={[styles.content, { paddingBottom: bottomPadding }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACE.lg, gap: 10 },
  actions: {
    flex: 1,
    flexDirection: 'row-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 10,
  },
  action: {
    width: 52,
    height: 52,
    borderRadius: 26,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
