import { FlashList } from "@shopify/flash-list";
import { useCallback, useEffect, useRef, useState } from "react";
import { useShallow } from "zustand/react/shallow";

// Left on, this would hide a new first row above the top of the list.
const KEEP_POSITION = { disabled: true };

// Every row beyond the screen is drawn again on each keystroke, so none is until the list scrolls.
const DRAW_DISTANCE = { atTop: 1, scrolled: 250 };
const SPARE_ROWS = 2;

// Left to itself, the list fills its first screen two rows at a time, with a layout for each pair.
const ONE_SCREENFUL = { initialDrawBatchSize: 14 };

const idOf = (item) => item.id;

/** A list of search results, which returns to its top when `search` changes. */
export function ResultList({ search, data, empty, ...props }) {
  const list = useRef(null);
  // With the same rows as before, as after many a keystroke, the list has nothing to redraw.
  const rows = useShallow((items) => items)(data);
  const [isScrolled, setScrolled] = useState(false);
  const onScroll = useCallback(
    ({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0),
    [],
  );
  useEffect(() => {
    list.current.scrollToOffset({ offset: 0, animated: false });
  }, [search]);
  return (
    <FlashList
      ref={list}
      data={rows}
      keyExtractor={idOf}
      ListEmptyComponent={rows.length === 0 ? empty : null}
      drawDistance={isScrolled ? DRAW_DISTANCE.scrolled : DRAW_DISTANCE.atTop}
      maxItemsInRecyclePool={SPARE_ROWS}
      onScroll={onScroll}
      overrideProps={ONE_SCREENFUL}
      maintainVisibleContentPosition={KEEP_POSITION}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...props}
    />
  );
}
