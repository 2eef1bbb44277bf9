import fc from 'fast-check';
import {z} from 'zod';

const {FUZZ_SEED, FUZZ_SECONDS} = z
  .object({
    FUZZ_SEED: z.coerce.number().int().default(1),
    FUZZ_SECONDS: z.coerce.number().positive().optional(),
  })
  .parse(process.env);

const runCountReporter: fc.Plugin<unknown> = () => ({
  onAllRunsComplete({numRuns}) {
    process.stdout.write(`fuzz: ${numRuns} runs with seed ${FUZZ_SEED}\n`);
  },
});

/**
 * Returns the parameters of `fc.assert`: `runCount` runs with the seed FUZZ_SEED. With FUZZ_SECONDS,
 * the property runs for that long instead.
 */
export function getRunParameters(runCount = 100): fc.Parameters<unknown> {
  return FUZZ_SECONDS === undefined
    ? {seed: FUZZ_SEED, numRuns: runCount}
    : {
        seed: FUZZ_SEED,
        numRuns: Infinity,
        plugins: [fc.interruptAfterTimeLimit(FUZZ_SECONDS * 1000), runCountReporter],
      };
}

/** Generates `bytes` with up to four bytes replaced, and half of the time truncated. */
export function corruptBytes(bytes: Uint8Array): fc.Arbitrary<Uint8Array> {
  const edits = fc.array(fc.tuple(fc.nat(bytes.length - 1), fc.nat(255)), {maxLength: 4});
  return fc
    .tuple(edits, fc.nat(2 * bytes.length))
    .map(([changes, length]) =>
      changes.reduce((copy, [offset, byte]) => copy.with(offset, byte), bytes).slice(0, length),
    );
}

/** Generates text from a grammar's `tokens` and arbitrary UTF-16 code units, unpaired surrogates included. */
export function mixTokens(...tokens: string[]): fc.Arbitrary<string> {
  const unit = fc.oneof(
    {arbitrary: fc.constantFrom(...tokens), weight: 6},
    fc.string({maxLength: 2}),
    fc.nat(0xffff).map(code => String.fromCharCode(code)),
  );
  return fc.string({unit, maxLength: 24, size: 'max'});
}

/** Generates the JSON value `sample` with one of its nodes, at any depth, replaced or removed. */
export function corruptJson(sample: unknown): fc.Arbitrary<unknown> {
  const replacement = fc.jsonValue({maxDepth: 1});
  if (typeof sample !== 'object' || sample === null) {
    return replacement;
  }
  const variants = Object.entries(sample).map(([key, value]) =>
    fc
      .option(corruptJson(value), {nil: undefined})
      .map(child => Object.assign(Array.isArray(sample) ? [] : {}, sample, {[key]: child})),
  );
  return fc.oneof(replacement, ...variants.map(arbitrary => ({arbitrary, weight: 4})));
}

/** Returns the result of `parse`, or null if it throws an `errorClass`. Any other error is rethrown. */
export function catchParseError<Result>(
  errorClass: abstract new (...args: never[]) => Error,
  parse: () => Result,
): Result | null {
  try {
    return parse();
  } catch (error) {
    if (error instanceof errorClass) {
      return null;
    }
    throw error;
  }
}
