import {
  Conversion,
  EncodedPacketSink,
  FilePathSource,
  FilePathTarget,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  WEBM,
  WebMOutputFormat,
  type InputTrack,
} from "mediabunny";
import type { Context } from "../../context.ts";
import { ApiError } from "../../http/errors.ts";
import {
  assertDurationAllowed,
  assertSizeAllowed,
  createDamagedFileError,
  createUnsupportedFileError,
} from "./limits.ts";
import { getMediaPath, type SourceFile, type StoredFile } from "./storage.ts";

const RECORDING_FORMATS = [MP4, QTFF, WEBM];
/** A WebM header's duration may include the last packet, whose own duration is not stored. */
const MAX_MISSING_DURATION_SEC = 0.5;

async function countPacketBytes(
  track: InputTrack,
  options: { metadataOnly: boolean },
): Promise<number> {
  let byteCount = 0;
  for await (const packet of new EncodedPacketSink(track).packets(undefined, undefined, options)) {
    byteCount += options.metadataOnly ? packet.byteLength : packet.data.length;
  }
  return byteCount;
}

/** A truncated file keeps its header, which then describes packets that are not there. */
async function assertComplete(
  input: Input,
  tracks: InputTrack[],
  durationSec: number,
): Promise<void> {
  const declaredDurationSec = (await input.getDurationFromMetadata(tracks)) ?? durationSec;
  if (declaredDurationSec - durationSec > MAX_MISSING_DURATION_SEC) {
    throw createDamagedFileError();
  }
  for (const track of tracks) {
    const expectedByteCount = await countPacketBytes(track, { metadataOnly: true });
    const byteCount = await countPacketBytes(track, { metadataOnly: false });
    if (byteCount === 0 || byteCount < expectedByteCount) {
      throw createDamagedFileError();
    }
  }
}

/**
 * Copies the primary tracks to a new container without decoding them. The copy has a duration and
 * a seek index, and lacks the tags and timed metadata tracks in which a camera stores the location.
 */
async function copyTracks(input: Input, container: "mp4" | "webm", path: string): Promise<void> {
  const output = new Output({
    format: container === "webm" ? new WebMOutputFormat() : new Mp4OutputFormat(),
    target: new FilePathTarget(path),
  });
  const conversion = await Conversion.init({
    input,
    output,
    tracks: "primary",
    tags: {},
    copy: { mode: "forced", shiftTolerance: Infinity },
    showWarnings: false,
  });
  if (!conversion.isValid) {
    throw createUnsupportedFileError();
  }
  await conversion.execute();
}

/** The tracks decide the type, because an audio-only WebM or MP4 file has a video file's header. */
async function convertRecording(input: Input, size: number, path: string): Promise<StoredFile> {
  if (!(await input.canRead())) {
    throw createUnsupportedFileError();
  }
  const videoTrack = await input.getPrimaryVideoTrack();
  const audioTrack = await input.getPrimaryAudioTrack();
  const tracks = [videoTrack, audioTrack].filter((track) => track !== null);
  if (tracks.length === 0) {
    throw createDamagedFileError();
  }
  if (videoTrack && !(await videoTrack.getCodec())) {
    throw createUnsupportedFileError();
  }
  const type = videoTrack ? "video" : "voice";
  assertSizeAllowed(type, size);
  const durationSec = await input.computeDuration(tracks);
  assertDurationAllowed(type, durationSec);
  await assertComplete(input, tracks, durationSec);
  const container = (await input.getFormat()) === WEBM ? "webm" : "mp4";
  await copyTracks(input, container, path);
  return {
    type,
    contentType: `${videoTrack ? "video" : "audio"}/${container}`,
    width: await videoTrack?.getDisplayWidth(),
    height: await videoTrack?.getDisplayHeight(),
    durationSec: Math.max(1, Math.round(durationSec)),
    hasThumbnail: false,
  };
}

function isFileSystemError(error: unknown): boolean {
  return error instanceof Error && "syscall" in error;
}

/** Stores a video or a voice message. */
export async function storeRecording(
  context: Context,
  mediaId: string,
  source: SourceFile,
): Promise<StoredFile> {
  const input = new Input({ formats: RECORDING_FORMATS, source: new FilePathSource(source.path) });
  try {
    return await convertRecording(input, source.size, getMediaPath(context, mediaId, "original"));
  } catch (error) {
    // mediabunny reports malformed input with plain errors.
    throw error instanceof ApiError || isFileSystemError(error) ? error : createDamagedFileError();
  } finally {
    input.dispose();
  }
}
