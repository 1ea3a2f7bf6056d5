import { createWallClockTime, mergeWindow, readEndMinute } from './weeklyHours';

function createWindow(weekday: number, startHour: number, endHour: number) {
  return { weekday, startMinute: startHour * 60, endMinute: endHour * 60 };
}

test('a window joins every window that it touches', () => {
  const windows = [createWindow(0, 9, 11), createWindow(0, 12, 14)];

  expect(mergeWindow(windows, createWindow(0, 10, 12))).toEqual([createWindow(0, 9, 14)]);
});

test('the same hours on another weekday stay separate', () => {
  expect(mergeWindow([createWindow(1, 9, 11)], createWindow(0, 9, 11))).toEqual([
    createWindow(0, 9, 11),
    createWindow(1, 9, 11),
  ]);
});

test('an end at midnight closes the day', () => {
  expect(readEndMinute(createWallClockTime(0))).toBe(1440);
});
