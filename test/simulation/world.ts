import { newEmail } from "../support/api";
import { expectReplyWholeOrAbsent } from "./checks-on-the-way";
import { pick } from "./deeds";
import { Model } from "./model";
import { Lane, unlessStaged } from "./network";
import { Phone } from "./phone";
import { DOG_STEPS, OTHER_STEPS } from "./steps";

const MOST_ROUNDS = 12;

/** Two owners, one of them with two phones, who share a dog that only one phone has yet. */
const OPENING = [
  { does: "addDog" },
  ...["addCare", "addMedicine", "addNote"].map((deed) => ({ does: "deed", deed })),
  { does: "catchUp" },
  { does: "share" },
];

export class World {
  model = new Model();
  /** Calls that are still on their way, though no phone waits for them. */
  stragglers = [];
  /** Emails by `owner` id, which the server forgets when a person leaves. */
  formerPlaces = {};

  constructor(stack) {
    const [alex, sam] = [newEmail(), newEmail()];
    this.stack = stack;
    this.phones = [alex, alex, sam].map((email) =>
      Object.assign(new Phone(stack, email), {
        lanes: { photos: new Lane(), records: new Lane() },
      }),
    );
    this.trueMs = this.phones[0].clock.ms;
  }

  async open(firstLaunchDiesAfter) {
    await this.stack.ports.db.$client.query(
      "delete from dogs; delete from sessions; delete from users; delete from rate_limits",
    );
    for (const phone of this.phones) {
      await phone.launch(firstLaunchDiesAfter).catch(unlessStaged);
      await phone.signIn();
    }
    await this.play(OPENING);
    return this;
  }

  async play(steps) {
    for (const step of steps) await this.take(step);
  }

  async take({ does, phone: index = 0, dog = 0, n = 0, diesAfter = null, ...choices }) {
    const phone = this.phones[index];
    if (!phone.connection) {
      this.abandonCalls(phone);
      await phone.signIn();
    }
    const { files, user } = phone.shown;
    const file = pick(files, dog);
    const step = OTHER_STEPS[does] ?? (file && DOG_STEPS[does]);
    phone.sql.statementsLeft = diesAfter ?? Infinity;
    try {
      await step?.({ ...choices, world: this, phone, file, user, n, act: phone.now });
    } catch (error) {
      unlessStaged(error);
    }
    if (diesAfter === null) return;
    this.abandonCalls(phone);
    await phone.launch();
    if (phone.lastHeard) expectReplyWholeOrAbsent(phone);
  }

  abandonCalls({ lanes }) {
    this.stragglers.push(...Object.values(lanes).flatMap((lane) => lane.take() ?? []));
  }

  /** The network mends. Ends when a whole round of syncing has changed nothing on the server. */
  async settle() {
    for (let round = 0; round < MOST_ROUNDS; round += 1) {
      const before = this.model.applied.size;
      let isQuiet = true;
      for (const [index, phone] of this.phones.entries()) {
        await this.play(["catchUp", "generate"].map((does) => ({ does, phone: index })));
        if (phone.isOffline || phone.shown.unsentCount > 0) isQuiet = false;
      }
      for (const deliver of this.stragglers.splice(0)) await deliver();
      if (isQuiet && this.model.applied.size === before) return;
    }
    throw new Error("The phones never stop writing.");
  }

  /** All phones send at the same instant. It is ticks alone, so the model needn't know the order. */
  async rush() {
    const everyone = (step) => this.phones.map((_, phone) => ({ ...step, phone }));
    await this.play(everyone({ does: "tickOften", n: 3 }));
    await Promise.all(everyone({ does: "catchUp" }).map((step) => this.take(step)));
  }
}
