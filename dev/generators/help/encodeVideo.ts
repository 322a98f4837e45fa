import { execFileSync } from 'node:child_process';
import { mkdtemp, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

export interface Frame {
  png: Buffer;
  seconds: number;
}

const MIN_SECONDS = 60;
const MAX_SECONDS = 90;
const MAX_BYTE_COUNT = 3_000_000;

/** Writes H.264 with ffmpeg, and throws when the video is outside the limits above. */
export async function encodeVideo(frames: Frame[], outputPath: string): Promise<void> {
  const directory = await mkdtemp(path.join(tmpdir(), 'anbai-help-'));
  const listPath = path.join(directory, 'frames.txt');
  const lines = frames.map(({ seconds }, index) => `file ${index}.png\nduration ${seconds}`);
  // ffmpeg ignores the last entry's duration, so the last frame is listed again.
  await writeFile(listPath, [...lines, `file ${frames.length - 1}.png`].join('\n'));
  await Promise.all(
    frames.map(({ png }, index) => writeFile(path.join(directory, `${index}.png`), png)),
  );

  execFileSync('ffmpeg', [
    ...['-y', '-loglevel', 'error', '-f', 'concat', '-i', listPath],
    ...['-vf', 'scale=720:1280,fps=20,format=yuv420p', '-c:v', 'libx264', '-profile:v', 'main'],
    ...['-crf', '26', '-movflags', '+faststart', outputPath],
  ]);
  await rm(directory, { recursive: true });

  const seconds = Math.round(frames.reduce((sum, frame) => sum + frame.seconds, 0));
  const { size } = await stat(outputPath);
  if (seconds < MIN_SECONDS || seconds > MAX_SECONDS || size > MAX_BYTE_COUNT) {
    throw new RangeError(
      `${outputPath} must last ${MIN_SECONDS}–${MAX_SECONDS} s in at most ${MAX_BYTE_COUNT} bytes, ` +
        `but lasts ${seconds} s in ${size} bytes`,
    );
  }
  console.log(`${outputPath}: ${seconds} s, ${size} bytes`);
}
