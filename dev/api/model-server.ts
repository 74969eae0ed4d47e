import { once } from "node:events";
import { createServer, type IncomingHttpHeaders, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { json } from "node:stream/consumers";

type Answer = (response: ServerResponse) => void;

export interface ModelServer {
  url: string;
  calls: { path?: string; headers: IncomingHttpHeaders; body: unknown; response: ServerResponse }[];
  close(): Promise<void>;
}

/** A chat completion that holds `content`. */
export const says =
  (content: string | object, finishReason = "stop"): Answer =>
  (response) => {
    const text = typeof content === "string" ? content : JSON.stringify(content);
    const choice = { finish_reason: finishReason, message: { role: "assistant", content: text } };
    response
      .setHeader("content-type", "application/json")
      .end(JSON.stringify({ choices: [choice] }));
  };

/** Stands where a vision model's server would, on loopback, for tests of the real analyzer. */
export async function startModelServer(answer: Answer): Promise<ModelServer> {
  const calls: ModelServer["calls"] = [];
  const server = createServer((request, response) => {
    json(request).then(
      (body) => {
        calls.push({ path: request.url, headers: request.headers, body, response });
        answer(response);
      },
      () => response.destroy(),
    );
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    calls,
    async close() {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
}
