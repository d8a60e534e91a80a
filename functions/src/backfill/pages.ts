import {
  FieldPath,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';

/** A whole collection in id order, a page at a time. */
export async function* pagesOf(collection: Query, size: number) {
  const first = collection.orderBy(FieldPath.documentId()).limit(size);
  let page: QueryDocumentSnapshot[] = (await first.get()).docs;
  while (page.length > 0) {
    yield page;
    page =
      page.length < size
        ? []
        : (await first.startAfter(page.at(-1)).get()).docs;
  }
}
