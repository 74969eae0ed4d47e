import { LIMITS } from "@wagday/core";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { getPendingResultAsync, launchImageLibraryAsync } from "expo-image-picker";
import { showNote } from "./notes";

export interface Picture {
  uri: string;
  width: number;
  height: number;
}

/**
 * A JPEG of at most 1280 px, whatever came in: the iOS picker can give HEIC. At this quality even
 * pure noise stays under the 2 MB that the server takes.
 */
export async function toUploadJpeg({ uri, width, height }: Picture): Promise<string> {
  const image = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LIMITS.photoPixels) {
    image.resize(width > height ? { width: LIMITS.photoPixels } : { height: LIMITS.photoPixels });
  }
  const rendered = await image.renderAsync();
  return (await rendered.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 })).uri;
}

/** Null when the owner backs out, or when the file is no picture, which they are told. */
export async function pickFromGallery(): Promise<string | null> {
  try {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: "images" });
    return assets?.[0] ? await toUploadJpeg(assets[0]) : null;
  } catch {
    showNote({
      title: "We couldn’t open that picture.",
      text: "Try another one.",
      isTrouble: true,
    });
    return null;
  }
}

/** Android can kill the app while the gallery is open. This is what was picked meanwhile. */
export async function interruptedPick(): Promise<string | null> {
  const result = await getPendingResultAsync();
  return result && "assets" in result && result.assets?.[0] ? toUploadJpeg(result.assets[0]) : null;
}
