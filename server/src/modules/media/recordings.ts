import {
  Conversion,
  FilePathSource,
  FilePathTarget,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  WEBM,
  WebMOutputFormat,
  type OutputFormat,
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
import { isRecordingTruncated } from "./truncation.ts";

const RECORDING_FORMATS = [MP4, QTFF, WEBM];
/** The defaults, 8 MiB for reading and 16 MiB for writing, apply to each upload in progress. */
const BUFFER_BYTES = 1024 * 1024;

/**
 * Copies the primary tracks to a new container without decoding them. The copy has a duration and
 * a seek index, and lacks the tags and timed metadata tracks in which a camera stores the location.
 */
async function copyTracks(input: Input, format: OutputFormat, path: string): Promise<void> {
  const output = new Output({
    format,
    target: new FilePathTarget(path, { chunkSize: BUFFER_BYTES }),
  });
  const conversion = await Conversion.init({
    input,
    output,
    tracks: "primary",
    tags: {},
    copy: { mode: "forced", shiftTolerance: Infinity },
    showWarnings: false,
  });
  await conversion.execute();
}

/** The tracks decide the type, because an audio-only WebM or MP4 file has a video file's header. */
async function convertRecording(
  input: Input,
  source: SourceFile,
  path: string,
): Promise<StoredFile> {
  if (!(await input.canRead())) {
    throw createUnsupportedFileError();
  }
  const videoTrack = await input.getPrimaryVideoTrack();
  const audioTrack = await input.getPrimaryAudioTrack();
  const mainTrack = videoTrack ?? audioTrack;
  if (!mainTrack || (await isRecordingTruncated(input, source))) {
    throw createDamagedFileError();
  }
  const container = (await input.getFormat()) === WEBM ? "webm" : "mp4";
  const format = container === "webm" ? new WebMOutputFormat() : new Mp4OutputFormat();
  const codec = await mainTrack.getCodec();
  if (!codec || !format.getSupportedCodecs().includes(codec)) {
    throw createUnsupportedFileError();
  }
  const type = videoTrack ? "video" : "voice";
  assertSizeAllowed(type, source.size);
  const durationSec = await input.computeDuration();
  assertDurationAllowed(type, durationSec);
  await copyTracks(input, format, path);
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
  const input = new Input({
    formats: RECORDING_FORMATS,
    source: new FilePathSource(source.path, { maxCacheSize: BUFFER_BYTES }),
  });
  try {
    return await convertRecording(input, source, getMediaPath(context, mediaId, "original"));
  } catch (error) {
    // mediabunny reports malformed input with plain errors.
    throw error instanceof ApiError || isFileSystemError(error) ? error : createDamagedFileError();
  } finally {
    input.dispose();
  }
}
