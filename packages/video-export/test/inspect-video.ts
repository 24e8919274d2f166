import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { BufferSource, EncodedPacketSink, Input, MP4, QTFF } from 'mediabunny';
import { createMemoryFileAccess } from '../dev/memory-file-access';
import { exportVideo } from '../src';

const FIXTURE_DIRECTORY = join(import.meta.dirname, 'fixtures');

export const OUTPUT_PATH = 'output.mp4';

export function readFixture(fileName) {
  return new Uint8Array(readFileSync(join(FIXTURE_DIRECTORY, fileName)));
}

/** Returns in-memory files, in which each fixture's path is its file name. */
export function createFixtureFiles() {
  const bytesByPath = new Map(readdirSync(FIXTURE_DIRECTORY).map((fileName) => [fileName, readFixture(fileName)]));
  return { bytesByPath, fileAccess: createMemoryFileAccess(bytesByPath) };
}

async function listPackets(track) {
  const packets = [];
  if (track) for await (const packet of new EncodedPacketSink(track).packets()) packets.push(packet);
  return packets;
}

export async function inspectVideo(bytes) {
  const input = new Input({ formats: [MP4, QTFF], source: new BufferSource(bytes) });
  const videoTrack = await input.getPrimaryVideoTrack();
  return {
    input,
    videoTrack,
    bytes: Buffer.from(bytes),
    durationSec: await videoTrack.computeDuration(),
    videoPackets: await listPackets(videoTrack),
    audioPackets: await listPackets(await input.getPrimaryAudioTrack()),
  };
}

export async function exportAndInspect(...clips) {
  const { bytesByPath, fileAccess } = createFixtureFiles();
  await exportVideo(fileAccess, { clips, outputPath: OUTPUT_PATH });
  return inspectVideo(bytesByPath.get(OUTPUT_PATH));
}
