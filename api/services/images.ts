import { LIMITS } from "@wagday/core";
import sharp from "sharp";
import { Problem } from "./problem";

const MOST_PIXELS = 50_000_000;
const THUMBNAIL_PIXELS = 240;
// Grey levels, of 255. Both are low on purpose: a doubtful photo is the model's to judge.
const DIMMEST_HIGHLIGHT = 20;
const LEAST_CONTRAST = 6;

// libvips can also open SVG, TIFF and more. Owners' uploads get only the photo decoders.
sharp.block({ operation: ["VipsForeignLoad"] });
sharp.unblock({
  operation: ["VipsForeignLoadJpegBuffer", "VipsForeignLoadPngBuffer", "VipsForeignLoadWebpBuffer"],
});

const isHeic = (upload: Buffer): boolean => /^ftyp(he|mif1)/.test(upload.toString("latin1", 4, 12));

function whyUnreadable(upload: Buffer, { message }: Error): Problem {
  if (isHeic(upload)) return new Problem(415, "That photo is in HEIC format. Send it as a JPEG.");
  if (message.includes("pixel limit")) {
    return new Problem(413, "That photo has too many pixels. Keep it under 50 megapixels.");
  }
  return /unsupported image format|is empty/.test(message)
    ? new Problem(415, "That file is not an image that we can read. Send a JPEG, PNG or WebP.")
    : new Problem(422, "That photo is damaged or was cut short. Send it again.");
}

/** Decoding it whole proves that it is a photo, and encoding it anew drops all its metadata. */
export async function toCleanJpeg(upload: Buffer): Promise<Buffer> {
  try {
    return await sharp(upload, { limitInputPixels: MOST_PIXELS, autoOrient: true })
      .resize(LIMITS.photoPixels, LIMITS.photoPixels, { fit: "inside", withoutEnlargement: true })
      .flatten({ background: "white" })
      .jpeg({ quality: 85 })
      .toBuffer();
  } catch (error) {
    throw whyUnreadable(upload, error as Error);
  }
}

/** Goes by the highlights, not the average: a black coat in daylight is dark, but it shines. */
export async function isDarkOrBlank(jpeg: Buffer): Promise<boolean> {
  const small = sharp(jpeg).resize(160, 160, { fit: "inside" });
  const greys = (await small.greyscale().raw().toBuffer()).sort();
  const highlight = greys[Math.floor(greys.length * 0.999)]!;
  return highlight < DIMMEST_HIGHLIGHT || greys.at(-1)! - greys[0]! < LEAST_CONTRAST;
}

export const toThumbnail = (jpeg: Buffer): Promise<Buffer> =>
  sharp(jpeg).resize(THUMBNAIL_PIXELS, THUMBNAIL_PIXELS).jpeg().toBuffer();
