import { open, type FileHandle } from "node:fs/promises";
import { WEBM, type Input } from "mediabunny";
import type { SourceFile } from "./storage.ts";

// mediabunny reads the intact part of a truncated file without an error, so it is detected here.

const BOX_HEADER_BYTES = 8;
const LARGE_BOX_HEADER_BYTES = 16;
/** Bounds the work on a file of tiny boxes. A fragmented recording has about two a second. */
const MAX_BOX_COUNT = 10_000;
/** Some cameras append data that is not a box, so only these boxes must fit in the file. */
const REQUIRED_BOX_TYPES = ["moov", "moof", "mdat"];
/** A WebM header's duration may include the last packet, whose own duration is not stored. */
const MAX_MISSING_DURATION_SEC = 0.5;

/** ISO 14496-12: a size of 1 means that a 64-bit size follows the type, and 0 "to the end". */
async function readBoxHeader(
  file: FileHandle,
  offset: number,
): Promise<{ type: string; size: number }> {
  const { buffer } = await file.read(Buffer.alloc(LARGE_BOX_HEADER_BYTES), { position: offset });
  const size = buffer.readUInt32BE(0);
  return {
    type: buffer.toString("latin1", 4, BOX_HEADER_BYTES),
    size: size === 1 ? Number(buffer.readBigUInt64BE(BOX_HEADER_BYTES)) : size,
  };
}

async function isMp4Truncated(source: SourceFile): Promise<boolean> {
  const file = await open(source.path);
  try {
    let offset = 0;
    for (let boxIndex = 0; boxIndex < MAX_BOX_COUNT; boxIndex += 1) {
      const box = await readBoxHeader(file, offset);
      offset += box.size;
      if (box.size < BOX_HEADER_BYTES || offset >= source.size) {
        return offset > source.size && REQUIRED_BOX_TYPES.includes(box.type);
      }
    }
    return false;
  } finally {
    await file.close();
  }
}

/** A streamed WebM file declares no duration, so its intact part counts as the whole recording. */
async function isWebmTruncated(input: Input): Promise<boolean> {
  const declaredDurationSec = (await input.getDurationFromMetadata()) ?? 0;
  return declaredDurationSec - (await input.computeDuration()) > MAX_MISSING_DURATION_SEC;
}

export async function isRecordingTruncated(input: Input, source: SourceFile): Promise<boolean> {
  return (await input.getFormat()) === WEBM ? isWebmTruncated(input) : isMp4Truncated(source);
}
