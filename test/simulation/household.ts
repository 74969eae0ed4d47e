import { postInvite, presentInvite } from "@/lib/api/household";
import { client, newEmail } from "../support/api";
import { photo } from "../support/photos";
import { widthOf } from "./checks-at-rest";
import { addDog, DEEDS } from "./deeds";
import { Phone } from "./phone";

/** A phone for tests that spell out each step. Each method is about its latest dog. */
class ScriptedPhone extends Phone {
  get file() {
    return this.shown.files.at(-1);
  }

  addDog() {
    return this.save(addDog({ act: this.now, n: 0 }));
  }

  async does(deed, n = 0) {
    const changes = [
      DEEDS[deed]({ file: this.file, user: this.shown.user, act: this.now, n }),
    ].flat();
    await this.save(changes);
    return changes.at(-1);
  }

  async invite(guest) {
    await this.catchUp();
    const { code } = await postInvite(this.connection, [this.file.dog.id]);
    await presentInvite(guest.connection, "accept", code);
  }

  /** On the dog itself, unless a change names another record. */
  async setPhoto(width, { kind = "dog", recordId = this.file.dog.id } = {}) {
    const file = this.keep(await photo({ width, height: 8 }).toBuffer());
    await this.save([], { dogId: this.file.dog.id, kind, recordId, file });
  }

  async widthOfPhotoOn({ photoUri }) {
    const { bytes } = await client(this.stack.url, this.connection.token).call("GET", photoUri);
    return widthOf(bytes);
  }
}

export const newPhone = (stack, email = newEmail()) => new ScriptedPhone(stack, email).signIn();

/** Twice, so that the first also hears the last. */
export async function syncInTurn(...phones) {
  for (const phone of [...phones, ...phones]) await phone.catchUp();
}

export async function shareNewDog(keeper, guest) {
  await keeper.addDog();
  await keeper.invite(guest);
  await syncInTurn(keeper, guest);
}
