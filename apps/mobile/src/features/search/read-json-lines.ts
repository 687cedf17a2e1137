const IDLE_TIMEOUT_MS = 15_000;

/** Calls `onValues` with the complete lines of each chunk. Rejects when the stream stalls. */
export async function readJsonLines<Value>(
  stream: ReadableStream<Uint8Array>,
  onValues: (values: Value[]) => void,
): Promise<void> {
  const reader = stream.getReader();
  const decoder = new TextDecoder();
  let partialLine = '';
  for (;;) {
    let hasTimedOut = false;
    const timer = setTimeout(() => {
      hasTimedOut = true;
      void reader.cancel();
    }, IDLE_TIMEOUT_MS);
    const { done, value } = await reader.read().finally(() => clearTimeout(timer));
    if (hasTimedOut) throw new Error(`The stream sent no data for ${IDLE_TIMEOUT_MS} ms`);
    if (done) return;
    const lines = (partialLine + decoder.decode(value, { stream: true })).split('\n');
    partialLine = lines.pop() ?? '';
    onValues(lines.map((line) => JSON.parse(line) as Value));
  }
}
