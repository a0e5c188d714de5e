// Usage: npm run generate:sounds
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { range } from 'es-toolkit';

const OUTPUT_DIRECTORY = 'apps/mobile/assets/sounds';
const SAMPLE_RATE_HZ = 22_050;
const BYTES_PER_SAMPLE = 2;
const MAX_SAMPLE_VALUE = 32_767;
const WAV_HEADER_BYTES = 44;

const PEAK_AMPLITUDE = 0.7;
const OVERTONE_AMPLITUDE = 0.25;
// A tone that starts or stops at full amplitude clicks.
const ATTACK_SEC = 0.005;

const NOTE_FREQUENCIES_HZ = { a5: 880, cSharp6: 1108.73, e6: 1318.51, a6: 1760 };

function listSampleTimes(durationSec: number): number[] {
  return range(Math.round(durationSec * SAMPLE_RATE_HZ)).map((index) => index / SAMPLE_RATE_HZ);
}

/** Returns samples from -1 to 1. */
function createTone(frequencyHz: number, durationSec: number): number[] {
  return listSampleTimes(durationSec).map((timeSec) => {
    const phase = 2 * Math.PI * frequencyHz * timeSec;
    const envelope = Math.min(timeSec / ATTACK_SEC, 1) * (1 - timeSec / durationSec);
    return PEAK_AMPLITUDE * envelope * (Math.sin(phase) + OVERTONE_AMPLITUDE * Math.sin(2 * phase));
  });
}

/** Encodes 16-bit mono PCM. */
function encodeWav(samples: number[]): Buffer {
  const file = Buffer.alloc(WAV_HEADER_BYTES + samples.length * BYTES_PER_SAMPLE);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4); // Bytes after this field
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // Bytes of the format chunk
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // Channel count
  file.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  file.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  file.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  file.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  file.write('data', 36);
  file.writeUInt32LE(file.length - WAV_HEADER_BYTES, 40);
  for (const [index, sample] of samples.entries()) {
    const offset = WAV_HEADER_BYTES + index * BYTES_PER_SAMPLE;
    file.writeInt16LE(Math.round(sample * MAX_SAMPLE_VALUE), offset);
  }
  return file;
}

const { a5, cSharp6, e6, a6 } = NOTE_FREQUENCIES_HZ;
const samplesByName = {
  tick: createTone(a5, 0.14),
  start: createTone(a6, 0.5),
  end: [...createTone(cSharp6, 0.14), ...createTone(e6, 0.14), ...createTone(a6, 0.5)],
  silence: listSampleTimes(2).map(() => 0),
};

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [name, samples] of Object.entries(samplesByName)) {
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.wav`), encodeWav(samples));
}
