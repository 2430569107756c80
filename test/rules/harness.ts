import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { afterAll, beforeAll, beforeEach } from '@jest/globals';
import { doc, setLogLevel, writeBatch } from 'firebase/firestore';

import { createRandomId } from '@/entities';

import { DOCUMENTS } from './fixture';

export const RULES = readFileSync('firestore.rules', 'utf8');

/** Commits `dataByPath` atomically. Null deletes a document. */
function commitWrites(db, dataByPath) {
  const batch = writeBatch(db);
  for (const [path, data] of Object.entries(dataByPath)) {
    if (data) batch.set(doc(db, path), data);
    else batch.delete(doc(db, path));
  }
  return batch.commit();
}

export async function isAllowed(operation) {
  try {
    await operation;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}

/** Registers hooks that load `rules` and restore `DOCUMENTS` before each test. */
export function setUpRules(rules = RULES) {
  const databasesByActor = new Map();
  let environment;
  let isModified = true;

  function getDatabase(actor) {
    if (!databasesByActor.has(actor)) {
      const claims =
        actor === 'unverified' ? { email_verified: true } : { verifiedEmail: `${actor}@example.test` };
      const context =
        actor === 'visitor'
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(actor, claims);
      databasesByActor.set(actor, context.firestore());
    }
    return databasesByActor.get(actor);
  }

  async function writeAsAdmin(dataByPath) {
    isModified = true;
    await environment.withSecurityRulesDisabled((context) => commitWrites(context.firestore(), dataByPath));
  }

  async function restoreDocuments() {
    if (!isModified) return;
    await environment.clearFirestore();
    await writeAsAdmin(DOCUMENTS);
    isModified = false;
  }

  async function tryWrite(actor, dataByPath) {
    const wasAllowed = await isAllowed(commitWrites(getDatabase(actor), dataByPath));
    isModified ||= wasAllowed;
    return wasAllowed;
  }

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-${createRandomId()}`,
      firestore: { rules },
    });
  });
  beforeEach(restoreDocuments);
  afterAll(() => environment.cleanup());
  return { getDatabase, writeAsAdmin, restoreDocuments, tryWrite };
}
