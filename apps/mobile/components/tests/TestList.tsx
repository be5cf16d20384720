import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import type { StepTest } from '@/db/schemas';
import { DeleteTestDialog } from './DeleteTestDialog';
import { SwipeToDelete, type Swipe } from './SwipeToDelete';
import { TestRow, TestRowSeparator } from './TestRow';

/** The list stays mounted under Step entry, and lays out all its rows again for each saved step. */
const INITIAL_ROW_COUNT = 30;
const ROW_ACTIONS = [{ name: 'delete', label: 'Delete test' }];

export function TestList({ tests }: { tests: readonly StepTest[] }) {
  const [swipe, setSwipe] = useState<Swipe | null>(null);
  const [testToDelete, setTestToDelete] = useState<StepTest | null>(null);
  const listRef = useRef<FlashListRef<StepTest>>(null);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const navigation = useNavigation();
  const firstTestId = tests[0]?.id;
  const shownFirstTestIdRef = useRef(firstTestId);

  // A new test or another athlete changes the first row while a different screen has focus.
  useFocusEffect(
    useCallback(() => {
      if (shownFirstTestIdRef.current !== firstTestId) listRef.current?.scrollToTop();
      shownFirstTestIdRef.current = firstTestId;
      return () => setSwipe(null);
    }, [firstTestId]),
  );

  function requestDeletion(test: StepTest) {
    setSwipe(null);
    setTestToDelete(test);
  }

  function renderRow({ item: test }: ListRenderItemInfo<StepTest>) {
    return (
      <SwipeToDelete
        itemId={test.id}
        phase={swipe?.itemId === test.id ? swipe.phase : 'closed'}
        onSwipeChange={setSwipe}
        onDelete={() => requestDeletion(test)}
      >
        <TestRow
          test={test}
          accessibilityActions={ROW_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) => {
            if (nativeEvent.actionName === 'delete') requestDeletion(test);
          }}
        />
      </SwipeToDelete>
    );
  }

  return (
    <>
      <FlashList
        ref={listRef}
        data={tests.slice(0, rowCount)}
        onEndReached={() => {
          if (navigation.isFocused() && rowCount < tests.length) setRowCount(2 * rowCount);
        }}
        onEndReachedThreshold={1}
        keyExtractor={(test) => test.id}
        renderItem={renderRow}
        ItemSeparatorComponent={TestRowSeparator}
        // Holding the scroll position would leave a new first row above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        scrollEnabled={swipe?.phase !== 'dragging'}
        onScroll={() => {
          if (swipe?.phase === 'open') setSwipe(null);
        }}
      />
      {testToDelete && (
        <DeleteTestDialog test={testToDelete} onClose={() => setTestToDelete(null)} />
      )}
    </>
  );
}
