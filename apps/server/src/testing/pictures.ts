import sharp from "sharp";

/** A plain picture, to be finished with a format and `toBuffer()`. */
export function plainPicture(background = "teal", width = 300, height = width) {
  return sharp({ create: { width, height, channels: 3, background } });
}

export async function pngBlob(background) {
  return new Blob([await plainPicture(background).png().toBuffer()]);
}

/** What the server sends for an image's path, without a bearer. */
export async function download(server, path) {
  const response = await fetch(server.url + path);
  const bytes = Buffer.from(await response.arrayBuffer());
  return { status: response.status, headers: response.headers, bytes };
}
