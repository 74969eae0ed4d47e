import { once } from "node:events";
import { connect, createServer } from "node:net";

/** Stands on the wire to the service at `address`, so that a test can take it away and bring it back. */
export async function relayTo(address, defaultPort) {
  const url = new URL(address);
  const target = { host: url.hostname, port: Number(url.port || defaultPort), noDelay: true };
  const sockets = new Set();
  let isCut = false;

  function join(from, to) {
    sockets.add(from);
    from.on("error", () => to.destroy()).on("close", () => sockets.delete(from));
    from.pipe(to);
  }
  const server = createServer({ noDelay: true }, (near) => {
    if (isCut) return near.resetAndDestroy();
    const far = connect(target);
    join(near, far);
    join(far, near);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  url.host = `127.0.0.1:${server.address().port}`;

  function cut() {
    isCut = true;
    sockets.forEach((socket) => socket.destroy());
  }
  return {
    url: url.href,
    cut,
    mend: () => void (isCut = false),
    close() {
      cut();
      server.close();
    },
  };
}
