import { ApiError, limits, wording } from "@tabletop/domain";
import { launchImageLibraryAsync } from "expo-image-picker";

import { i18n } from "@/lib/i18n";

const JPEG_QUALITY = 0.8;

async function readChosenPicture(): Promise<ArrayBuffer | null> {
  // Cropping also turns an iPhone's HEIC, which the server cannot read, into a JPEG.
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ["images"],
    allowsEditing: true,
    aspect: [1, 1],
    quality: JPEG_QUALITY,
  });
  const [asset] = assets ?? [];
  // On a phone, a Blob would be copied to native storage and read back through base64.
  return asset ? (await fetch(asset.uri)).arrayBuffer() : null;
}

/** A picture from the device's library, or null when the user backs out. */
export async function choosePicture(): Promise<ArrayBuffer | null> {
  const picture = await readChosenPicture().catch(() => {
    throw new ApiError("invalid", { message: wording("problem", "notAPicture") });
  });
  if (picture && picture.byteLength > limits.imageBytes) {
    const message = i18n.t("profile:picture.tooLarge", { megabytes: limits.imageBytes / 2 ** 20 });
    throw new ApiError("too_large", { message });
  }
  return picture;
}
