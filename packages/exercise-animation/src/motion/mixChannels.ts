function mixValues(start: unknown, end: unknown, fraction: number): unknown {
  if (start === end) return start;
  if (typeof start === 'number' && typeof end === 'number') return start + (end - start) * fraction;
  if (typeof start !== 'object') return start;

  // Both values have the same channel type, so they are records with the same keys.
  const startChannels = start as Record<string, unknown>;
  const endChannels = end as Record<string, unknown>;
  const mixed = { ...startChannels };
  for (const name in startChannels) {
    if (startChannels[name] === endChannels[name]) continue;
    mixed[name] = mixValues(startChannels[name], endChannels[name], fraction);
  }
  return mixed;
}

/** Interpolates or extrapolates every number. Other settings keep their value in `start`. */
export function mixChannels<Channels extends object>(
  start: Channels,
  end: Channels,
  fraction: number,
): Channels {
  // mixValues preserves the structure of `start`.
  return mixValues(start, end, fraction) as Channels;
}
