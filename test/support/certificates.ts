import { execFileSync } from "node:child_process";
import { generateKeyPairSync, sign, X509Certificate } from "node:crypto";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

const AUTHORITY = "basicConstraints=critical,CA:TRUE";
// What Apple's verifier looks for. No certificate names an OCSP responder, so none can be asked.
const EXTENSIONS = {
  root: AUTHORITY,
  intermediate: `${AUTHORITY}\n1.2.840.113635.100.6.2.1=ASN1:NULL`,
  leaf: "1.2.840.113635.100.6.11.1=ASN1:NULL",
};

export const newKey = () =>
  generateKeyPairSync("ec", { namedCurve: "P-256" }).privateKey.export({
    type: "pkcs8",
    format: "pem",
  });

export const jwsPart = (value) => Buffer.from(JSON.stringify(value)).toString("base64url");

function issue(cwd, name, issuer) {
  const openssl = (line, input) =>
    execFileSync("openssl", line.split(" "), { cwd, input, stdio: "pipe" });
  const key = newKey();
  writeFileSync(join(cwd, `${name}.key`), key);
  writeFileSync(join(cwd, `${name}.ext`), EXTENSIONS[name]);
  const signer = issuer ? `-CA ${issuer}.pem -CAkey ${issuer}.key` : `-signkey ${name}.key`;
  const pem = openssl(
    `x509 -req -sha256 -days 3650 -set_serial 1 -extfile ${name}.ext ${signer}`,
    openssl(`req -new -key ${name}.key -subj /CN=${name}`),
  );
  writeFileSync(join(cwd, `${name}.pem`), pem);
  return { key, der: new X509Certificate(pem).raw };
}

/** A new chain in the shape of Apple's, and a way to sign a JWS with it. */
export function certificateChain() {
  const folder = mkdtempSync(join(tmpdir(), "wagday-chain-"));
  const root = issue(folder, "root");
  const intermediate = issue(folder, "intermediate", "root");
  const leaf = issue(folder, "leaf", "intermediate");
  rmSync(folder, { recursive: true });
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString("base64"));
  return {
    root: root.der,
    sign(payload) {
      const signed = `${jwsPart({ alg: "ES256", x5c })}.${jwsPart(payload)}`;
      const signature = sign("sha256", Buffer.from(signed), {
        key: leaf.key,
        dsaEncoding: "ieee-p1363",
      });
      return `${signed}.${signature.toString("base64url")}`;
    },
  };
}
