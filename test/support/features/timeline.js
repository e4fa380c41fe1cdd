import { addDays } from '@minnebo/domain/calendarDate.js';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList, ScrollView } from 'react-native';
import { getTimelinePage } from '../../../src/services/timeline.js';
import { addMemory } from '../fixtures.js';
import { pressControl } from '../userActions.js';

/** Saves "Memory 1" on 2026-06-16, "Memory 2" on the day before, and so on. */
export async function addDailyMemories(device, child, memoryCount) {
  const memories = [];
  for (let number = 1; number <= memoryCount; number += 1) {
    const fields = { title: `Memory ${number}`, date: addDays('2026-06-17', -number) };
    memories.push(await addMemory(device, child, fields));
  }
  return memories;
}

/** Returns the titles on the first page of the child's Timeline for `query`. */
export async function listTimelineTitles(device, child, query) {
  const { memories } = await getTimelinePage(device.context, { childId: child.id, ...query });
  return memories.map((memory) => memory.title);
}

/** Returns the scroll view of the list on the topmost screen. */
export function getListScrollView() {
  return screen.UNSAFE_getAllByType(FlatList).at(-1).findByType(ScrollView);
}

/** Jest has no layout, so a list renders only its first rows until it gets these events. */
export function scrollUntil(getResult) {
  const layout = { x: 0, y: 0, width: 390, height: 800 };
  let contentHeight = layout.height;
  return waitFor(() => {
    // A list reports its end once per content height.
    contentHeight += 1;
    fireEvent(getListScrollView(), 'layout', { nativeEvent: { layout } });
    fireEvent(getListScrollView(), 'contentSizeChange', layout.width, contentHeight);
    // After rows are inserted above, a list waits for the scroll event of the native adjustment.
    const contentSize = { width: layout.width, height: contentHeight };
    fireEvent.scroll(getListScrollView(), {
      nativeEvent: { contentOffset: { x: 0, y: 0 }, contentSize, layoutMeasurement: layout },
    });
    return getResult();
  });
}

export function scrollToText(text) {
  return scrollUntil(() => screen.getByText(text));
}

/** Returns the titles of the Timeline's cards, including those that it has not rendered. */
export function listLoadedTitles() {
  return screen.UNSAFE_getByType(FlatList).props.data.flatMap((row) => row.title ?? []);
}

/** Starts a selection with a long press on the first of `titles`, and adds the others. */
export async function selectMemories(firstTitle, ...otherTitles) {
  const getName = (title) => new RegExp(`^${title}, `);
  fireEvent(await screen.findByRole('button', { name: getName(firstTitle) }), 'longPress');
  for (const title of otherTitles) await pressControl('checkbox', getName(title));
}

export function pullToRefresh() {
  act(() => getListScrollView().props.refreshControl.props.onRefresh());
}
