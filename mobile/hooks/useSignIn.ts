import { LIMITS } from "@wagday/core";
import { email as emailSchema } from "@wagday/core/schemas";
import { useCallback, useEffect, useState } from "react";
import { requestLink, type Proof } from "@/lib/api/auth";
import { messageOf, ServerError, statusOf } from "@/lib/api/http";
import { showNote } from "@/lib/notes";
import { services } from "@/lib/services";
import { useLinks } from "@/stores/links";
import { signIn, useSession } from "@/stores/session";

interface Trouble {
  email?: string;
  code?: string;
  notice?: { title: string; text: string; retry?: () => Promise<void> };
}

interface SignIn {
  /** The address that the last link went to. */
  sentTo: string | null;
  isOpeningLink: boolean;
  trouble: Trouble;
  sendLink(typedEmail: string): Promise<void>;
  enterCode(code: string): Promise<void>;
  startOver(): void;
}

const SESSION_ENDED = {
  title: "Please sign in again",
  text: "Your unsent changes are safe on this phone.",
};

function troubleFrom(error: unknown, retry?: () => Promise<void>): Trouble {
  if (error instanceof ServerError && error.code === "wrong-code") return { code: error.message };
  if (statusOf(error) === 410)
    return { notice: { title: "Link expired", text: "No harm done. We’ll send a fresh one." } };
  return statusOf(error) === 0
    ? {
        notice: {
          title: "Connect to sign in",
          text: "Wagday needs a connection just for this step.",
          retry,
        },
      }
    : { notice: { title: "That didn’t go through", text: messageOf(error), retry } };
}

export function useSignIn(): SignIn {
  const linkToken = useLinks((links) => links.signInToken);
  const [sentTo, setSentTo] = useState<string | null>(null);
  const [trouble, setTrouble] = useState<Trouble>(() =>
    useSession.getState().endedFor ? { notice: SESSION_ENDED } : {},
  );

  const prove = useCallback(function attempt(proof: Proof): Promise<void> {
    return signIn(proof).catch((error: unknown) => {
      const found = troubleFrom(error, "token" in proof ? () => attempt(proof) : undefined);
      if (statusOf(error) === 410 && !found.code) setSentTo(null);
      setTrouble(found);
    });
  }, []);

  useEffect(() => {
    if (linkToken)
      void prove({ token: linkToken }).then(() => useLinks.setState({ signInToken: null }));
  }, [linkToken, prove]);

  async function sendLink(typedEmail: string): Promise<void> {
    const { data: email, error } = emailSchema.safeParse(typedEmail);
    setTrouble({ email: error?.issues[0]?.message });
    if (!email) return;
    try {
      await requestLink(services, email);
      if (sentTo) showNote({ title: "A new link is on its way." });
      setSentTo(email);
    } catch (failure) {
      setTrouble(troubleFrom(failure));
    }
  }

  async function enterCode(code: string): Promise<void> {
    const isWhole = code.length === LIMITS.codeLength;
    setTrouble(isWhole ? {} : { code: `The code has ${LIMITS.codeLength} letters and digits.` });
    if (isWhole && sentTo) await prove({ email: sentTo, code });
  }

  function startOver(): void {
    setSentTo(null);
    setTrouble(({ notice }) => ({ notice }));
  }

  return { sentTo, isOpeningLink: !!linkToken, trouble, sendLink, enterCode, startOver };
}
