import * as fc from 'fast-check';
import { createAppStores } from '@/store/createAppStores';
import { buildDraft } from '../support/draftBuilder';
import { readStoredRows, setDatabaseReadOnly } from '../support/storedRows';
import { createTestServices } from '../support/testServices';

/** A trigger fails after the earlier statements of a transaction have run. */
const FAILURE_TRIGGERS = { onInsert: 'AFTER INSERT', onDelete: 'AFTER DELETE' };

/** What the user has been told is stored. `entries` is oldest first. */
function createModel() {
  return { entries: [], undoableEntries: [], lastSavedByModule: {}, limit: 500, saveCount: 0 };
}

async function launchApp(services) {
  const stores = createAppStores(services);
  await stores.storageStore.getState().openStorage();
  return stores;
}

/** Runs `write` while SQLite fails in the way that `failure` names, and returns its result. */
function runWithFailure({ services }, failure, write) {
  const connection = services.getConnection();
  setDatabaseReadOnly(services, failure === 'readOnly');
  if (failure in FAILURE_TRIGGERS) {
    connection.run(`CREATE TEMP TRIGGER injected ${FAILURE_TRIGGERS[failure]} ON CalcEntry
      BEGIN SELECT RAISE(ABORT, 'Injected write failure'); END`);
  }
  const result = write();
  setDatabaseReadOnly(services, false);
  connection.run('DROP TRIGGER IF EXISTS injected');
  return result;
}

/** Returns whether `write` was acknowledged. Only an injected failure may refuse it. */
function attemptWrite(app, failure, write) {
  const isAcknowledged = runWithFailure(app, failure, write);
  if (failure === 'none') expect(isAcknowledged).toBe(true);
  return isAcknowledged;
}

function saveDraft(model, app, { module, length, trigger, failure }) {
  const texts = { length: String(length), width: '3' };
  const draft = buildDraft(module, { ...texts, [module === 'base' ? 'depth' : 'thickness']: '2' });
  app.stores.draftStore.getState().updateDraft(module, () => draft);
  const outcome = runWithFailure(app, failure, () =>
    app.stores.entryStore.getState().saveDraft(module, trigger),
  );

  const lastSaved =
    model.lastSavedByModule[module] ?? model.entries.findLast((entry) => entry.module === module);
  const isStored = model.entries.some(({ id }) => id === lastSaved?.id);
  if (lastSaved?.length === length && (trigger === 'automatic' || isStored)) {
    expect(outcome.status).toBe('unchanged');
    model.lastSavedByModule[module] = lastSaved;
  } else if (failure === 'none' || outcome.status !== 'failed') {
    expect(outcome.status).toBe('saved');
    const entry = { id: outcome.entryId, module, length, note: '', order: ++model.saveCount };
    model.entries = [...model.entries, entry].slice(-model.limit);
    model.lastSavedByModule[module] = entry;
  }
}

function deleteEntries(model, app, { indexes, failure }) {
  const deletedEntries = model.entries.filter((_, index) => indexes.includes(index));
  const ids = deletedEntries.map(({ id }) => id);
  if (!attemptWrite(app, failure, () => app.stores.entryStore.getState().deleteEntries(ids)))
    return;
  model.entries = model.entries.filter((entry) => !deletedEntries.includes(entry));
  model.undoableEntries = deletedEntries;
}

function undoDelete(model, app, { failure }) {
  if (!attemptWrite(app, failure, app.stores.entryStore.getState().undoDelete)) return;
  model.entries = [...model.entries, ...model.undoableEntries];
  model.entries.sort((first, second) => first.order - second.order);
  model.undoableEntries = [];
}

function editNote(model, app, { index, note, failure }) {
  const entry = model.entries[index];
  const { updateNote } = app.stores.entryStore.getState();
  if (entry && attemptWrite(app, failure, () => updateNote(entry.id, note))) entry.note = note;
}

function changeLimit(model, app, { limit, failure }) {
  const { updateSettings } = app.stores.settingsStore.getState();
  if (!attemptWrite(app, failure, () => updateSettings({ historyLimit: limit }))) return;
  model.limit = limit;
  model.entries = model.entries.slice(-limit);
}

function clearEntries(model, app, { failure }) {
  if (!attemptWrite(app, failure, app.stores.entryStore.getState().clearEntries)) return;
  model.entries = [];
  model.undoableEntries = [];
}

async function restartApp(model, app) {
  app.stores = await launchApp(app.services);
  model.undoableEntries = [];
  model.lastSavedByModule = {};
}

function expectModelToMatch(model, { services, stores }) {
  const storedEntries = readStoredRows(services).map(({ id, module, inputs, note }) => {
    const length = Math.round(JSON.parse(inputs).length / 0.3048);
    return { id, module, length, note };
  });
  const expectedEntries = model.entries.map(({ order, ...entry }) => entry);
  expect(storedEntries).toEqual(expectedEntries);
  expect(stores.settingsStore.getState().settings.historyLimit).toBe(model.limit);
}

function defineCommand(weight, runStep, parameterArbitraries = {}) {
  const failure = fc.oneof(
    { weight: 3, arbitrary: fc.constant('none') },
    { weight: 1, arbitrary: fc.constantFrom('readOnly', ...Object.keys(FAILURE_TRIGGERS)) },
  );
  const arbitrary = fc.record({ ...parameterArbitraries, failure }).map((parameters) => ({
    check: () => true,
    run: async (model, app) => {
      await runStep(model, app, parameters);
      expectModelToMatch(model, app);
    },
    toString: () => `${runStep.name}(${JSON.stringify(parameters)})`,
  }));
  return Array.from({ length: weight }, () => arbitrary);
}

const COMMANDS = [
  ...defineCommand(7, saveDraft, {
    module: fc.constantFrom('asphalt', 'base'),
    length: fc.constantFrom(10, 20, 30),
    trigger: fc.constantFrom('manual', 'automatic'),
  }),
  ...defineCommand(2, deleteEntries, { indexes: fc.subarray([0, 1, 2, 3], { minLength: 1 }) }),
  ...defineCommand(2, undoDelete),
  ...defineCommand(1, editNote, { index: fc.nat(2), note: fc.constantFrom('', '2%', 'ÉTAPE 🚧') }),
  ...defineCommand(1, changeLimit, { limit: fc.constantFrom(1, 2, 4, 500) }),
  ...defineCommand(1, clearEntries),
  ...defineCommand(1, restartApp),
];

test('no sequence of writes, failures and restarts loses or duplicates an entry', async () => {
  const sequences = fc.commands(COMMANDS, { maxCommands: 40, size: 'max' });
  const property = fc.asyncProperty(sequences, async (commands) => {
    const services = createTestServices();
    const real = { services, stores: await launchApp(services) };
    await fc.asyncModelRun(() => ({ model: createModel(), real }), commands);
  });
  await fc.assert(property, { seed: 1, numRuns: 100 });
});
