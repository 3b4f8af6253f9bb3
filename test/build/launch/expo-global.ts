import { randomUUID } from 'node:crypto';
import { DatabaseSync } from 'node:sqlite';
import { nativeModules } from './inert.ts';

class EventEmitter {
  addListener() {
    return { remove() {} };
  }
}

class MissingFile extends EventEmitter {
  exists = false;
  constructor(uri) {
    super();
    this.uri = uri;
  }
  validatePath() {}
}

class NativeDatabase {
  sqlite = new DatabaseSync(':memory:', { returnArrays: true });
  initAsync() {}
  execAsync(sql) {
    this.sqlite.exec(sql);
  }
  prepareAsync(statement, sql) {
    statement.prepared = this.sqlite.prepare(sql);
  }
}

class NativeStatement {
  runAsync(_, values) {
    this.rows = this.prepared.all(...Object.values(values));
    return { firstRowValues: this.rows.shift() ?? [] };
  }
  getAllAsync() {
    return this.rows;
  }
  getColumnNamesAsync() {
    return this.prepared.columns().map(({ name }) => name);
  }
  finalizeAsync() {}
}

const extra = { config: { backendUrl: 'https://api.example.org' }, revenueCatKeys: {} };

/** Expo's native side, on a new phone that is in English and offline. */
export const expo = {
  EventEmitter,
  NativeModule: EventEmitter,
  SharedObject: EventEmitter,
  getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
  modules: nativeModules({
    ExponentConstants: { manifest: { scheme: 'sample', extra }, executionEnvironment: 'bare' },
    ExpoCrypto: { randomUUID },
    ExpoLinking: { getLinkingURL: () => null },
    ExpoLocalization: { getLocales: () => [{ languageTag: 'en-US' }], getCalendars: () => [{}] },
    ExpoNetwork: { getNetworkStateAsync: async () => ({ isConnected: false }) },
    ExpoSQLite: { NativeDatabase, NativeStatement, defaultDatabaseDirectory: '/' },
    FileSystem: {
      FileSystemFile: MissingFile,
      FileSystemDirectory: MissingFile,
      documentDirectory: 'file:///documents/',
    },
    ExpoGo: null,
    ExpoUpdates: null,
  }),
};
