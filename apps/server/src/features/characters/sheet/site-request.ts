/** Its message is safe to log: it quotes nothing that the site sent. */
export class SiteFailure extends Error {}

export type SiteRequest = { standIn: string | undefined; timeoutMs: number; maxBytes: number };
type SiteResponse = { status: number; body: Buffer };

const siteHosts = /^(([a-z\d-]+\.)*dndbeyond\.com|media-waterdeep\.cursecdn\.com)$/;
const maxRedirects = 3;

/** Where to send a request for this address. Only its host, path and query are used. */
function destination(address: URL, standIn: string | undefined): URL {
  const standInOrigin = standIn && new URL(standIn).origin;
  const onSite =
    /^https?:$/.test(address.protocol) && address.port === "" && siteHosts.test(address.hostname);
  if (!onSite && address.origin !== standInOrigin)
    throw new SiteFailure("the address is off the site");
  const origin = standInOrigin ?? `https://${address.hostname}`;
  return new URL(`${origin}${address.pathname}${address.search}`);
}

async function readCapped({ body }: Response, maxBytes: number): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of (body ?? []) as AsyncIterable<Uint8Array>) {
    size += chunk.length;
    if (size > maxBytes) throw new SiteFailure("the answer is too large");
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** A GET that never leaves the sheet site. The time limit covers redirects and the body. */
export async function getFromSite(
  address: string,
  { standIn, timeoutMs, maxBytes }: SiteRequest,
): Promise<SiteResponse> {
  const signal = AbortSignal.timeout(timeoutMs);
  let next = new URL(address, "https://www.dndbeyond.com");
  for (let redirects = 0; redirects <= maxRedirects; redirects++) {
    const url = destination(next, standIn);
    const response = await fetch(url, { signal, redirect: "manual" });
    const { status, headers } = response;
    const location = status >= 300 && status < 400 && headers.get("location");
    if (!location) return { status, body: await readCapped(response, maxBytes) };
    await response.body?.cancel();
    next = new URL(location, url);
  }
  throw new SiteFailure("there are too many redirects");
}
