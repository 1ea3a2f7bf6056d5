import { groupSlotsByDay } from './slotDays';

function createLocalTime(day: number, hour: number): string {
  return new Date(2027, 2, day, hour).toISOString();
}

test('slots are split at midnight on the phone', () => {
  const [evening, night] = [createLocalTime(1, 23), createLocalTime(2, 0)];

  expect(groupSlotsByDay([evening, night]).map(day => day.startTimes)).toEqual([
    [evening],
    [night],
  ]);
});

test('a day without slots stays between its neighbors', () => {
  const days = groupSlotsByDay([createLocalTime(1, 10), createLocalTime(3, 10)]);

  expect(days.map(day => day.startTimes.length)).toEqual([1, 0, 1]);
});

test('no slots give no days', () => {
  expect(groupSlotsByDay([])).toEqual([]);
});
