import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { API_ERROR_CODES, ApiError } from '../../src/api';
import { indexById } from '../../src/domain/collections';
import { computeDailyTotals } from '../../src/domain/dailyTotals';
import { deletionCancelled } from '../../src/stores/account';
import {
  attemptDeletion,
  deleteAccount,
  eraseDevice,
  keepDeviceData,
} from '../../src/stores/accountDeletion';
import { exportBackup, readBackupFile, restoreBackup } from '../../src/stores/backup';
import { openStore } from '../../src/stores/openStore';
import { flushWrites, logChanged } from '../../src/stores/persistence/actions';
import { COLLECTION_NAMES, LOG_NAMES, MANIFEST_KEY } from '../../src/stores/persistence/format';
import { readSnapshot } from '../../src/stores/persistence/readSnapshot';
import { rootReducer } from '../../src/stores/rootReducer';
import { settingsChanged } from '../../src/stores/settings';
import { saveVerification } from '../../src/stores/verification';
import { createMemoryStorage } from '../support/createMemoryStorage';
import { performUserAction } from '../support/userActions';
import { createPickedFile, readUserData, selectUserData } from '../support/userData';
import { createFaultyProcess } from './createFaultyProcess';

const ERASED_DATA = {
  ...selectUserData(rootReducer(undefined, { type: 'initialize' })),
  sessions: {},
  rounds: {},
};

function ignoreInjectedError(error) {
  if (!error.message.startsWith('Injected')) throw error;
}

function listRecordIds(data) {
  return [...COLLECTION_NAMES, ...LOG_NAMES].flatMap(table => Object.keys(data[table]));
}

/**
 * One user, device and server. `allowedData` lists what a relaunch may find: the user data at the
 * last change that was shown as saved, and after each whole action since. The logs in it come from
 * the dispatched actions, not from storage.
 */
export class Simulation {
  token = null;
  hasServerAccount = false;
  network = 'online';
  backup = null;
  wasCalledWithoutPending = false;
  idsAtDeletionRequest = null;
  counts = { kills: 0, failedSaves: 0, restores: 0, erasures: 0, killedReplacements: 0 };

  constructor(storedValues) {
    this.device = {
      storage: createMemoryStorage(storedValues),
      keychain: {
        getToken: async () => this.token,
        setToken: async token => Object.assign(this, { token }),
        clearToken: async () => Object.assign(this, { token: null }),
      },
      backend: { deleteAccount: () => this.handleServerDeletion() },
    };
  }

  async handleServerDeletion() {
    const { state } = await readSnapshot(this.device.storage);
    this.wasCalledWithoutPending ||= !state.account?.pendingDeletion;
    if (this.network !== 'offline') this.hasServerAccount = false;
    if (this.network !== 'online') throw new ApiError(API_ERROR_CODES.network);
  }

  /** Dispatches to the store, and applies log changes to `logs` too. */
  dispatch = action => {
    if (typeof action === 'function') {
      return this.store.dispatch((_, getState, extra) => action(this.dispatch, getState, extra));
    }
    if (logChanged.match(action)) {
      const { table, removed, added } = action.payload;
      const records = { ...this.logs[table] };
      removed.forEach(({ id }) => delete records[id]);
      this.logs = { ...this.logs, [table]: Object.assign(records, indexById(added)) };
    }
    return this.store.dispatch(action);
  };

  getShownData() {
    return { ...selectUserData(this.store.getState()), ...this.logs };
  }

  resetModel(data) {
    this.allowedData = [data];
    this.replacementData = null;
    this.logs = { sessions: data.sessions, rounds: data.rounds };
  }

  checkStoredData(data) {
    const candidates = [...this.allowedData, this.replacementData];
    if (!candidates.some(candidate => isDeepStrictEqual(data, candidate))) {
      assert.deepEqual(data, this.allowedData[0]);
    }
    const logs = { sessions: Object.values(data.sessions), rounds: Object.values(data.rounds) };
    assert.deepEqual(data.dailyTotals, indexById(computeDailyTotals(logs)));
  }

  checkReplacedDataIsRemoved() {
    const keys = [...this.device.storage.values.keys()].filter(key => key !== MANIFEST_KEY);
    const generation = JSON.parse(this.device.storage.values.get(MANIFEST_KEY) ?? '{}').generation;
    assert.deepEqual(
      keys.filter(key => !key.startsWith(`${generation}/`)),
      [],
    );
  }

  async launch() {
    this.process = createFaultyProcess(this.device);
    this.store = await openStore(this.process.services);
    await this.dispatch(flushWrites());
    const data = await readUserData(this.store);
    if (this.allowedData) this.checkStoredData(data);
    this.checkReplacedDataIsRemoved();
    this.resetModel(data);
    this.finishOnboarding();
  }

  async relaunch() {
    this.process.kill();
    // Lets the killed process's promise callbacks run out before the next one starts.
    await new Promise(setImmediate);
    jest.clearAllTimers();
    await this.launch();
  }

  finishOnboarding() {
    if (this.store.getState().settings.onboarded) return;
    this.token = null;
    this.dispatch(settingsChanged({ onboarded: true }));
  }

  /** Runs a step: `type` names the method, and `fault` is for createFaultyProcess. */
  async runStep({ type, fault, network, ...options }) {
    this.network = network;
    this.process.setFault(fault);
    await Promise.race([this[type](options), this.process.exit]);
    assert(!this.wasCalledWithoutPending, 'The server was called before the deletion was stored');
    if (!this.process.isKilled()) return;
    this.counts.kills += 1;
    if (this.replacementData) this.counts.killedReplacements += 1;
    await this.relaunch();
  }

  /** Without `waitsForSave`, the next step overlaps with the write. */
  async act({ action, waitsForSave }) {
    this.dispatch(performUserAction(action, Object.values(this.logs.sessions)));
    const data = this.getShownData();
    this.allowedData.push(data);
    const saving = this.dispatch(flushWrites()).then(isSaved => {
      if (isSaved) this.allowedData.splice(0, this.allowedData.indexOf(data));
      else this.counts.failedSaves += 1;
    });
    if (waitsForSave) await saving;
  }

  async closeApp() {
    this.process.kill();
  }

  async waitForRetry() {
    jest.runOnlyPendingTimers();
  }

  async verify() {
    this.hasServerAccount = true;
    await this.dispatch(saveVerification({ uid: 'uid', token: 'token' })).catch(
      ignoreInjectedError,
    );
  }

  async exportData() {
    const data = this.getShownData();
    const file = await this.dispatch(exportBackup()).catch(ignoreInjectedError);
    if (file) this.backup = { data, content: await readBackupFile(createPickedFile(file.text)) };
  }

  async restore() {
    if (!this.backup) return;
    this.replacementData = this.backup.data;
    try {
      await this.dispatch(restoreBackup(this.backup.content));
      this.resetModel(this.backup.data);
      this.counts.restores += 1;
    } catch (error) {
      ignoreInjectedError(error);
    }
    this.replacementData = null;
    assert.deepEqual(this.getShownData(), this.allowedData.at(-1));
  }

  async deleteAccount({ erasesNewData }) {
    const { settings, account } = this.store.getState();
    const recordIds = listRecordIds(this.getShownData());
    if (!account.pendingDeletion) this.idsAtDeletionRequest = new Set(recordIds);

    this.replacementData = ERASED_DATA;
    let outcome = await this.dispatch(
      account.pendingDeletion ? attemptDeletion() : deleteAccount(),
    );
    if (outcome === 'erased') {
      const newIds = recordIds.filter(id => !this.idsAtDeletionRequest.has(id));
      assert.deepEqual(newIds, [], 'Data added since the request was erased without a question');
    }
    if (outcome === 'needsConfirmation') {
      outcome = await this.dispatch(erasesNewData ? eraseDevice() : keepDeviceData());
    }
    this.replacementData = null;
    if (outcome !== 'erased') return;

    assert(
      !(settings.verifiedPhone && this.hasServerAccount),
      'The server account was left behind',
    );
    this.counts.erasures += 1;
    this.resetModel(ERASED_DATA);
    this.finishOnboarding();
  }

  async cancelDeletion() {
    this.dispatch(deletionCancelled());
  }
}
