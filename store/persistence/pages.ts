/**
 * A collection is stored as pages, one to a key. A record stays on the page where it was first
 * written, so a change rewrites only the pages that it touches.
 */
import type { CollectionName } from '../collections';
import type { CollectionChange } from './change';
import { pageKey, type StoredRecord, type Write } from './format';

/**
 * Android saves a 2 MB value but can't read it back. A page takes no more records once its text is
 * this long, which keeps it under 1 MB with later edits and with names in any script.
 */
const FULL_PAGE_CHARACTERS = 500_000;

export interface Page {
  name: CollectionName;
  number: number;
  records: StoredRecord[];
}

function withEdits(pages: Page[], { removedIds, replaced, appended }: CollectionChange): Page[] {
  // An appended record is first taken out, in case an interrupted save has already written it.
  const edits = new Map<string, StoredRecord | null>([
    ...removedIds.map((id) => [id, null] as const),
    ...appended.map(({ id }) => [id, null] as const),
    ...replaced.map((record) => [record.id, record] as const),
  ]);
  return pages.map((page) => {
    if (!page.records.some(({ id }) => edits.has(id))) return page;
    const kept = page.records.filter(({ id }) => edits.get(id) !== null);
    return { ...page, records: kept.map((record) => edits.get(record.id) ?? record) };
  });
}

function withAppended(pages: Page[], { name, appended }: CollectionChange): Page[] {
  if (appended.length === 0) return pages;
  const fullPages = pages.slice(0, -1);
  const last = pages.at(-1) ?? { name, number: 1, records: [] };
  let open = { ...last, records: last.records.slice() };
  let characters = JSON.stringify(open.records).length;
  for (const record of appended) {
    if (characters >= FULL_PAGE_CHARACTERS) {
      fullPages.push(open);
      open = { name, number: open.number + 1, records: [] };
      characters = 0;
    }
    open.records.push(record);
    characters += JSON.stringify(record).length;
  }
  return [...fullPages, open];
}

/** Pages that the change leaves alone are returned as the same objects. */
export function applyToPages(pages: Page[], change: CollectionChange): Page[] {
  return withAppended(withEdits(pages, change), change);
}

export function pageWrite({ name, number, records }: Page): Write {
  return { key: pageKey(name, number), text: records.length > 0 ? JSON.stringify(records) : null };
}
