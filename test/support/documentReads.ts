import {Firestore, Query} from 'firebase-admin/firestore';

/** Counts the documents that this process reads during `action`. An empty query counts as one, as it is billed. */
export async function countDocumentReads(
  action: () => Promise<unknown>,
): Promise<number> {
  const {getAll} = Firestore.prototype;
  const {get} = Query.prototype;
  let readCount = 0;

  // `DocumentReference.get` calls `getAll`.
  Firestore.prototype.getAll = async function (this: Firestore, ...args) {
    const documents = await getAll.apply(this, args);
    readCount += documents.length;
    return documents;
  } as typeof getAll;
  Query.prototype.get = async function () {
    const snapshot = await get.call(this);
    readCount += Math.max(snapshot.size, 1);
    return snapshot;
  };
  try {
    await action();
    return readCount;
  } finally {
    Firestore.prototype.getAll = getAll;
    Query.prototype.get = get;
  }
}
