import type { Query, QueryDocumentSnapshot, WriteBatch } from 'firebase-admin/firestore';

const PAGE_SIZE = 300;

/** Commits `addWrite` for every result, page by page. The write must remove the document from `query`. */
export async function drainQuery(
  query: Query,
  addWrite: (batch: WriteBatch, document: QueryDocumentSnapshot) => void,
): Promise<void> {
  for (;;) {
    const page = await query.limit(PAGE_SIZE).get();
    if (page.empty) return;
    const batch = query.firestore.batch();
    for (const document of page.docs) addWrite(batch, document);
    await batch.commit();
  }
}

export function deleteQueryResults(query: Query): Promise<void> {
  return drainQuery(query, (batch, document) => batch.delete(document.ref));
}
