import { addDays } from '@minnebo/domain/calendarDate.js';
import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { getTimelinePage } from '../../src/services/timeline.js';
import { addMemory } from './fixtures.js';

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

/** Returns the vertical scroll view of the list on the screen. */
export function getListScrollView() {
  return screen.UNSAFE_getAllByType(ScrollView).find((view) => !view.props.horizontal);
}

/** Every row of a list is 100 points high in Jest. */
export function scrollToRow(rowIndex) {
  const y = rowIndex * 100;
  fireEvent.scroll(getListScrollView(), {
    nativeEvent: {
      contentOffset: { x: 0, y },
      contentSize: { width: 390, height: y + 1600 },
      layoutMeasurement: { width: 390, height: 1600 },
    },
  });
}
