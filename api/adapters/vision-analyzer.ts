import type { ScanArea } from "@wagday/core";
import OpenAI from "openai";
import { zodResponseFormat } from "openai/helpers/zod";
import pLimit from "p-limit";
import { z } from "zod";
import type { Analyzer } from "../services/ports";
import { Problem } from "../services/problem";
import { sightingSchema, unreadable } from "../services/scans/sighting";
import type { VisionSettings } from "../settings";
import { visionPrompt } from "./vision-prompt";

// The phone waits 30 seconds, so it hears why before it gives up.
const DEADLINE_MS = 25_000;
// Any further back in the queue, a scan would only wait for its deadline.
const WAITING_PER_CALL = 10;

export interface VisionModel {
  url: string;
  model: string;
  apiKey?: string;
  concurrency: number;
  deadlineMs?: number;
}

type Question = OpenAI.ChatCompletionCreateParamsNonStreaming & { chat_template_kwargs: object };

// An answer that was cut short still comes with a 200.
const finishedReply = z.object({
  choices: z.tuple([
    z.object({ finish_reason: z.literal("stop"), message: z.object({ content: z.string() }) }),
  ]),
});

/** Nothing is left to default to an OPENAI_* variable, which would be meant for another service. */
function clientFor({ url, apiKey }: VisionModel): OpenAI {
  const headers = {
    "content-type": "application/json",
    ...(apiKey && { authorization: `Bearer ${apiKey}` }),
  };
  return new OpenAI({
    baseURL: url,
    apiKey: "unused",
    adminAPIKey: null,
    organization: null,
    project: null,
    webhookSecret: null,
    logLevel: "off",
    maxRetries: 0,
    // No option turns OPENAI_CUSTOM_HEADERS off, so the headers are replaced whole.
    fetch: (address, init) => fetch(address, { ...init, headers, redirect: "error" }),
  });
}

const question = (model: string, area: ScanArea, jpeg: Buffer): Question => ({
  model,
  messages: [
    {
      role: "user",
      content: [
        {
          type: "image_url",
          image_url: { url: `data:image/jpeg;base64,${jpeg.toString("base64")}` },
        },
        { type: "text", text: visionPrompt(area) },
      ],
    },
  ],
  response_format: zodResponseFormat(sightingSchema(area), "sighting"),
  temperature: 0,
  max_tokens: 300,
  // Thinking would outlast the deadline. Servers differ in which switch they heed.
  reasoning_effort: "none",
  chat_template_kwargs: { enable_thinking: false },
});

function answerIn(reply: unknown): unknown {
  const finished = finishedReply.safeParse(reply);
  if (!finished.success) throw unreadable("The model did not finish an answer.");
  return JSON.parse(finished.data.choices[0].message.content);
}

function asProblem(cause: unknown, deadline: AbortSignal): Problem {
  if (cause instanceof Problem) return cause;
  if (cause instanceof SyntaxError) return unreadable("The model's answer is not JSON.");
  return deadline.aborted
    ? new Problem(504, "The scan took too long. Try again in a minute.")
    : new Problem(503, "Scans aren’t answering just now. Try again in a minute.", { cause });
}

/** A vision model behind an OpenAI-compatible address: Ollama, llama.cpp or vLLM. */
export function visionAnalyzer(vision: VisionModel): Analyzer {
  const { model, concurrency, deadlineMs = DEADLINE_MS } = vision;
  const { completions } = clientFor(vision).chat;
  const inTurn = pLimit(concurrency);
  return {
    async look(area, jpeg, cancelled) {
      if (inTurn.pendingCount >= concurrency * WAITING_PER_CALL) {
        throw new Problem(503, "Scans are busy just now. Try again in a minute.", {
          retryAfterSeconds: 60,
        });
      }
      // The clock starts before the queue. Those ahead end sooner, so no wait outlasts it.
      const deadline = AbortSignal.timeout(deadlineMs);
      const signal = cancelled ? AbortSignal.any([deadline, cancelled]) : deadline;
      try {
        return answerIn(
          await inTurn(() => completions.create(question(model, area, jpeg), { signal })),
        );
      } catch (error) {
        throw asProblem(error, deadline);
      }
    },
  };
}

/** Nothing, when no model is set. */
export function configuredAnalyzer(settings: VisionSettings): Analyzer | undefined {
  if (!settings.VISION_URL) return undefined;
  return visionAnalyzer({
    url: settings.VISION_URL,
    model: settings.VISION_MODEL,
    apiKey: settings.VISION_API_KEY,
    concurrency: settings.VISION_CONCURRENCY,
  });
}
