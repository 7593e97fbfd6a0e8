import PQueue from "p-queue";

/**
 * A queue of searches. A caller who gives up is answered at once, but a search that has begun keeps its turn until it
 * ends. Given the signal itself, p-queue would start another while that one still ran.
 */
export function takingTurns(
  concurrency: number,
): <Result>(signal: AbortSignal, search: () => Promise<Result>) => Promise<Result> {
  const queue = new PQueue({ concurrency });
  return (signal, search) =>
    new Promise((resolve, reject) => {
      signal.addEventListener("abort", () => reject(signal.reason), { once: true });
      queue.add(async () => (signal.aborted ? reject(signal.reason) : resolve(await search()))).catch(reject);
    });
}
