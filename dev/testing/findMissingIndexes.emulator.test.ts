import { randomUUID } from 'node:crypto';

import { deleteApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { expect, onTestFinished, test } from 'vitest';

import { createEmulatorApp } from '@/dev/createEmulatorApp';

import { findMissingIndexes } from './findMissingIndexes';

test('only queries that need an undeclared index are reported', async () => {
  const projectId = `demo-test-${randomUUID().slice(0, 13)}`;
  const app = createEmulatorApp(projectId);
  onTestFinished(() => deleteApp(app));
  const firestore = getFirestore(app);

  await firestore.collection('widgets').where('size', '>', 1).get();
  await firestore.collection('teams').where('isListed', '==', true).orderBy('memberCount', 'desc').get();
  await firestore.collectionGroup('boardEntries').where('userId', '==', 'a').get();
  expect(await findMissingIndexes(projectId)).toEqual([]);

  await firestore.collection('widgets').where('color', '==', 'red').orderBy('size', 'desc').get();
  expect(await findMissingIndexes(projectId)).toEqual([
    {
      collectionGroup: 'widgets',
      queryScope: 'COLLECTION',
      fields: [
        { fieldPath: 'color', order: 'ASCENDING' },
        { fieldPath: 'size', order: 'DESCENDING' },
      ],
    },
  ]);
});
