import { recentCourses, tidyCourseName } from './courses';

test('a blank name is no name', () => {
  expect(tidyCourseName(' \n ')).toBeNull();
});

test('a pasted name is put on one line', () => {
  expect(tidyCourseName('  Heath\n  Links ')).toBe('Heath Links');
});

test('a name stops at 60 whole characters', () => {
  expect(tidyCourseName('𠮷'.repeat(61))).toBe('𠮷'.repeat(60));
});

test('the latest three courses are offered, each once', () => {
  const names = ['Heath', null, 'heath', 'Dunes', 'Moor', 'Park'];
  expect(recentCourses(names.map((courseName) => ({ courseName })))).toEqual([
    'Heath',
    'Dunes',
    'Moor',
  ]);
});
