import { mapValues } from 'es-toolkit';

type JsonStream = AsyncIterable<string> | string[];

/** Writes each item on a line of its own. */
export async function* streamJsonArray(items: AsyncIterable<object>): AsyncGenerator<string> {
  let separator = '';
  yield '[';
  for await (const item of items) {
    yield `${separator}\n${JSON.stringify(item)}`;
    separator = ',';
  }
  yield ']';
}

/** Writes an object with the fields of `values`, followed by the fields of `streams`. */
export async function* streamJsonObject(
  values: Record<string, unknown>,
  streams: Record<string, JsonStream>,
): AsyncGenerator<string> {
  const fields = { ...mapValues(values, (value) => [JSON.stringify(value)]), ...streams };
  let separator = '';
  yield '{';
  for (const [name, stream] of Object.entries(fields)) {
    yield `${separator}\n${JSON.stringify(name)}:`;
    yield* stream;
    separator = ',';
  }
  yield '}';
}
