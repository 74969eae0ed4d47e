import { momentAt, planReminders, rebuildRoutine } from "@wagday/core";
import { randomUUID as newId } from "node:crypto";
import { statusOf } from "@/lib/api/http";
import { postSync, uploadPhoto } from "@/lib/api/records";
import { openLocalDb } from "@/lib/db/local-db";
import { recordChanges } from "@/lib/db/outbox";
import { readSnapshot, storeUser } from "@/lib/db/snapshot";
import { reconcile } from "@/lib/notifier";
import { updateRecaps } from "@/lib/recaps";
import { exchange } from "@/lib/sync/exchange";
import { cancelPhoto, queuePhoto, removeSpentFiles, sendNextPhoto } from "@/lib/sync/photos";
import { startSession } from "../../api/services/sign-in";
import { memoryNotifier } from "../../dev/stand-ins/notifier";
import { openSqlite } from "../support/sqlite";
import { mortalSqlite } from "./mortal-sqlite";

const MOST_ROUNDS = 300;

export const directLine = {
  post: (phone, request) => postSync(phone.connection, request),
  upload: (phone, file) => uploadPhoto(phone.connection, new Blob([phone.readFile(file)])),
};

/**
 * The app's own database and sync code, wired as mobile/stores/ wires it. The stores themselves
 * can't be used, since a process has only one of each.
 */
export class Phone {
  /** What outlives a kill. */
  storage = openSqlite();
  files = new Map();
  notifier = memoryNotifier();

  clock = { ms: Date.parse("2027-03-30T08:00:00Z"), zone: "UTC" };
  isOffline = false;
  /** Everything that the owner was shown as saved, in order. */
  saves = [];

  constructor(stack, email) {
    Object.assign(this, { stack, email });
    // The next photo is picked with random(), and a history has to repeat.
    let state = 1;
    this.storage.database.function("random", () => (state = (state * 48271) % 2147483647));
  }

  get now() {
    return { ...momentAt(this.clock.ms, this.clock.zone), newId };
  }

  rows(query) {
    return this.storage.database.all(query);
  }

  readFile(file) {
    if (!this.files.has(file)) throw new Error("A photo's file was removed while still needed.");
    return this.files.get(file);
  }

  async launch(statementsLeft) {
    if (this.sql) this.sql.statementsLeft = 0;
    this.sql = mortalSqlite(this.storage.database, statementsLeft);
    this.db = await openLocalDb(this.sql);
    if (this.connection) await this.reload();
  }

  async signIn() {
    const { sessionToken: token, user } = await startSession(this.stack.ports.db, this.email);
    await this.launch();
    await this.db.write((sql) => storeUser(sql, user));
    this.connection = { apiUrl: this.stack.url, token };
    await this.reload();
    return this;
  }

  async reload() {
    const { now } = this;
    this.shown = await this.db.read((sql) => readSnapshot(sql, now.day));
    await reconcile(this.notifier, planReminders(this.shown.files, this.shown.user, now));
  }

  /** `photo` names a record, and has no `file` when the record's photo is being taken away. */
  async save(wanted, photo) {
    const changes = wanted.map((change) => ({ ...change, id: newId() }));
    await this.db.write(async (sql) => {
      await recordChanges(sql, changes);
      if (photo) await (photo.file ? queuePhoto : cancelPhoto)(sql, { url: null, ...photo });
    });
    this.saves.push({ changes, photo, shownBefore: this.shown });
    await this.reload();
  }

  keep(bytes) {
    const file = `${newId()}.jpg`;
    this.files.set(file, bytes);
    return file;
  }

  /** Resolves to whether there is more to send or fetch. */
  async exchange(line = directLine) {
    const { db } = this;
    try {
      const post = (request) => line.post(this, request);
      const { changed, again } = await exchange({ db, newId, post });
      if (changed) {
        await this.reload();
        await this.removeSpentFiles();
      }
      if (!again) this.isOffline = false;
      return again;
    } catch (error) {
      if (db === this.db) {
        this.isOffline = true;
        if (statusOf(error) === 401) this.connection = null;
      }
      throw error;
    }
  }

  removeSpentFiles() {
    return removeSpentFiles({ db: this.db, removeFile: (file) => this.files.delete(file) });
  }

  async sendPhoto(line = directLine) {
    const upload = (file) => line.upload(this, file);
    const sent = await sendNextPhoto({ db: this.db, newId, upload });
    if (sent) await this.reload();
    return sent;
  }

  async generateRecords() {
    const { files, arrivingDogIds } = this.shown;
    const today = this.now.day;
    const tasks = files
      .filter(({ dog }) => !arrivingDogIds.includes(dog.id))
      .flatMap((file) => rebuildRoutine(file, today));
    if (tasks.length > 0) await this.save(tasks);
    const isSynced = !this.isOffline;
    if (await updateRecaps(this.db, { today, newId, isSynced })) await this.reload();
  }

  /** Syncs until nothing is left to send or fetch. */
  async catchUp(line = directLine) {
    for (let round = 0; round < MOST_ROUNDS; round += 1) {
      if (!(await this.exchange(line)) && !(await this.sendPhoto(line))) return;
    }
    throw new Error("A phone never finishes syncing.");
  }
}
