interface ProblemOptions extends ErrorOptions {
  /** For a phone that must tell two problems of one status apart. */
  code?: string;
  retryAfterSeconds?: number;
}

/** A failure that we expect. Its message is a sentence fit to show an owner. */
export class Problem extends Error {
  constructor(
    readonly status: number,
    detail: string,
    readonly options: ProblemOptions = {},
  ) {
    super(detail, options);
  }
}

/** For `.catch`: turns an outside service's failure into a 503 that says which one it was. */
export const unavailable =
  (detail: string) =>
  (cause: unknown): never => {
    throw new Problem(503, detail, { cause });
  };

export const noSuchDog = (): Problem => new Problem(404, "That dog is not in your account.");
