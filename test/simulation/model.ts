const HAS_DOER = ["completion", "measurement", "careLog", "dose", "note"];

export const keyOf = ({ kind, recordId }) => `${kind}/${recordId}`;

/** The only ways in which these histories make a record invalid. */
const isInvalid = ({ name, startsOn, endsOn }) => name === "" || (!!endsOn && endsOn < startsOn);

/** What the server should hold, by the sync rules alone. It shares no code with the app or the API. */
export class Model {
  /** By id: its people's emails, the keeper's first, and its records. A deleted record is null. */
  dogs = new Map();
  deletedDogs = new Set();
  settings = new Map();
  /** By address. `claimant` is the person who may still refer to it. */
  photos = new Map();
  /** By id, in the order applied. */
  applied = new Map();
  everRefused = new Map();
  /** As `dogId/email`. */
  everLeft = new Set();

  /** Gives the ids that it refuses. */
  receive(email, changes) {
    const refused = [];
    for (const change of changes.filter(({ id }) => !this.applied.has(id))) {
      if (this.permits(email, change)) this.apply(email, change);
      else refused.push(change);
    }
    for (const change of refused) this.everRefused.set(change.id, change);
    return refused.map(({ id }) => id);
  }

  permits(email, change) {
    const { op, kind, dogId, fields } = change;
    if (kind === "user") return true;
    const dog = this.dogs.get(dogId);
    if (!dog) return kind === "dog" && op === "create" && !this.deletedDogs.has(dogId);
    if (!dog.people.includes(email)) return false;
    if (op === "delete") return kind !== "dog" || dog.people[0] === email;
    const record = dog.records[keyOf(change)];
    if (isInvalid({ ...record, ...fields })) return false;
    const isNewPhoto = fields.photoUri && fields.photoUri !== record?.photoUri;
    if (isNewPhoto && this.photos.get(fields.photoUri).claimant !== email) return false;
    return op === "create" || !!record;
  }

  apply(email, change) {
    const { id, op, kind, dogId, fields } = change;
    this.applied.set(id, change);
    if (kind === "user") {
      this.settings.set(email, { ...this.settings.get(email), ...fields });
    } else if (kind === "dog" && op === "delete") {
      this.dogs.delete(dogId);
      this.deletedDogs.add(dogId);
    } else {
      if (!this.dogs.has(dogId)) this.dogs.set(dogId, { people: [email], records: {} });
      const { records } = this.dogs.get(dogId);
      const key = keyOf(change);
      if (op === "delete") records[key] = null;
      if (op === "edit") records[key] = { ...records[key], ...fields };
      if (op === "create" && !(key in records))
        records[key] = { ...fields, ...(HAS_DOER.includes(kind) && { by: email }) };
      if (fields.photoUri) this.photos.get(fields.photoUri).claimant = null;
    }
  }

  join(dogId, email) {
    this.dogs.get(dogId).people.push(email);
  }

  leave(dogId, email) {
    this.everLeft.add(`${dogId}/${email}`);
    const dog = this.dogs.get(dogId);
    dog.people = dog.people.filter((person) => person !== email);
  }

  expireUploads() {
    for (const photo of this.photos.values()) photo.claimant = null;
  }

  isDeleted(record) {
    const { dogId } = record;
    return this.deletedDogs.has(dogId) || this.dogs.get(dogId)?.records[keyOf(record)] === null;
  }
}
