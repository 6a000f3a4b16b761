import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

async function readCollection(collection: CollectionReference): Promise<[string, string][]> {
  const entries: [string, string][] = [];
  for (const document of (await collection.get()).docs)
    entries.push([document.ref.path, JSON.stringify(document.data())]);
  // Unlike a query, listDocuments includes a deleted document that still has subcollections.
  for (const reference of await collection.listDocuments()) {
    for (const subcollection of await reference.listCollections())
      entries.push(...(await readCollection(subcollection)));
  }
  return entries;
}

/** Returns the JSON of every document at any depth, by path. */
export async function readDatabase(firestore: Firestore): Promise<Record<string, string>> {
  const collections = await firestore.listCollections();
  return Object.fromEntries((await Promise.all(collections.map(readCollection))).flat());
}

/** Returns the paths of the documents whose path or content has the id, e-mail or nickname of any of `users`. */
export async function findUserTraces(
  firestore: Firestore,
  users: { userId: string; email: string; nickname: string }[],
): Promise<string[]> {
  const identifiers = users.flatMap(({ userId, email, nickname }) => [
    userId,
    email,
    JSON.stringify(nickname),
  ]);
  return Object.entries(await readDatabase(firestore))
    .filter((entry) =>
      identifiers.some((identifier) => entry.join().toLowerCase().includes(identifier.toLowerCase())),
    )
    .map(([path]) => path);
}
