import { LIMITS } from "@wagday/core";
import sharp, { type Sharp } from "sharp";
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

export interface CleanPhoto {
  jpeg: Buffer;
  isDarkOrBlank: boolean;
}

/** Goes by the highlights, not the average: a black coat in daylight is dark, but it shines. */
async function looksDarkOrBlank(image: Sharp): Promise<boolean> {
  const greys = (
    await image.resize(160, 160, { fit: "inside" }).greyscale().raw().toBuffer()
  ).sort();
  const highlight = greys[Math.floor(greys.length * 0.999)]!;
  return highlight < DIMMEST_HIGHLIGHT || greys.at(-1)! - greys[0]! < LEAST_CONTRAST;
}

/** Decoding it whole proves that it is a photo, and encoding it anew drops all its metadata. */
export async function cleanPhoto(upload: Buffer): Promise<CleanPhoto> {
  try {
    const image = sharp(upload, { limitInputPixels: MOST_PIXELS, autoOrient: true }).flatten({
      background: "white",
    });
    const fitted = image
      .clone()
      .resize(LIMITS.photoPixels, LIMITS.photoPixels, { fit: "inside", withoutEnlargement: true });
    const [jpeg, isDarkOrBlank] = await Promise.all([
      fitted.jpeg({ optimiseCoding: false }).toBuffer(),
      looksDarkOrBlank(image),
    ]);
    return { jpeg, isDarkOrBlank };
  } catch (error) {
    throw whyUnreadable(upload, error as Error);
  }
}

export const toThumbnail = (jpeg: Buffer): Promise<Buffer> =>
  sharp(jpeg).resize(THUMBNAIL_PIXELS, THUMBNAIL_PIXELS).jpeg().toBuffer();
