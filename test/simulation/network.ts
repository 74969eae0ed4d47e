import { expect } from "vitest";
import { ServerError } from "@/lib/api/http";
import { postSync, uploadPhoto } from "@/lib/api/records";
import { Killed } from "./mortal-sqlite";

/** For `.catch`: a kill, no answer and a revoked token are part of a history. Nothing else is. */
export function unlessStaged(error) {
  if (!(error instanceof Killed || [0, 401].includes(error.status))) throw error;
}

function noAnswer() {
  throw new ServerError(0, "No answer came.");
}

/** What the server answers to a call that nobody waits for matters only if it is a fault. */
const unheard = (deliver) =>
  deliver().catch((error) => {
    if (!(error.status < 500)) throw error;
  });

/** What can become of one call. `stall` lasts until the phone's next step of the same sort. */
export const FATES = {
  arrives: (deliver) => deliver(),
  requestLost: noAnswer,
  replyLost: (deliver) => unheard(deliver).then(noAnswer),
  requestSlow: (deliver, { stall }) => stall().then(deliver),
  replySlow: (deliver, { stall }) => deliver().finally(stall),
  arrivesTwiceAtOnce(deliver) {
    const twin = unheard(deliver);
    return deliver().finally(() => twin);
  },
  arrivesAfterTimeout(deliver, { stragglers }) {
    stragglers.push(() => unheard(deliver));
    noAnswer();
  },
  arrivesAgainLater(deliver, { stragglers }) {
    stragglers.push(() => unheard(deliver));
    return deliver();
  },
};

/** A way to the real API on which each call meets `fate`. The model hears all that gets through. */
export function lineWith({ model, stragglers }, fate = "arrives", stall) {
  const send = async (deliver) => FATES[fate](deliver, { stragglers, stall });
  return {
    async post(phone, request) {
      const { connection, email } = phone;
      const heard = await send(async () => {
        const reply = await postSync(connection, request);
        const refused = reply.refused.map(({ id }) => id);
        expect(refused, "the server refuses what the model does").toEqual(
          model.receive(email, request.changes),
        );
        return reply;
      });
      phone.lastHeard = { request, reply: heard };
      return heard;
    },
    upload(phone, file) {
      const { connection, email } = phone;
      const bytes = phone.readFile(file);
      return send(async () => {
        const url = await uploadPhoto(connection, new Blob([bytes]));
        model.photos.set(url, { file, bytes, claimant: email });
        return url;
      });
    },
  };
}

/** One of a phone's two workers. It has one call under way at most, and other steps pass it. */
export class Lane {
  /** Set while a call is stalled. It lets the call go on, and waits for the job's end. */
  resume = null;

  async run(world, fate, job) {
    if (this.resume) return this.take()();
    await new Promise((stalled, failed) => {
      const stall = () =>
        new Promise((release) => {
          this.resume = () => (release(), ended);
          stalled();
        });
      const ended = job(lineWith(world, fate, stall)).catch(unlessStaged);
      ended.then(stalled, failed);
    });
  }

  take() {
    const { resume } = this;
    this.resume = null;
    return resume;
  }
}
