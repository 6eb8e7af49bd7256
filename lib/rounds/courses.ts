import type { Round } from '@/types/round';

export const LONGEST_COURSE_NAME = 60;

const RECENT_COURSE_COUNT = 3;

/** A typed name on one line, or null if it is blank. The cut never halves a character. */
export function tidyCourseName(typed: string): string | null {
  const characters = [...typed.replace(/\s+/g, ' ').trim()];
  return characters.slice(0, LONGEST_COURSE_NAME).join('') || null;
}

/** The latest few courses, each once however it was capitalised. `rounds` are newest first. */
export function recentCourses(rounds: Round[]): string[] {
  const names = new Map<string, string>();
  for (const { courseName } of rounds) {
    if (courseName === null || names.has(courseName.toLowerCase())) continue;
    names.set(courseName.toLowerCase(), courseName);
  }
  return [...names.values()].slice(0, RECENT_COURSE_COUNT);
}
