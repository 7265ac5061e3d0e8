import {
  MANIFEST_NAME,
  MAX_MANIFEST_BYTES,
  readManifest,
} from '@unocho/core/catalogue';
import axios from 'axios';

const PATIENCE_MS = 10_000;

/** The CatalogueClient for the catalogue at `url`, on phones, web and Node. */
export const createCatalogueClient = ({ url, patienceMs = PATIENCE_MS }) => {
  const http = axios.create({ baseURL: url, validateStatus: null });

  // Time and size are watched here: axios's own limits differ by platform.
  const get = async (path, { maxBytes, signal, onBytes, responseType }) => {
    const request = new AbortController();
    let failure = 'unavailable';
    let timer;
    const giveUp = (status) => {
      if (!request.signal.aborted) failure = status;
      request.abort();
    };
    const wait = () => {
      clearTimeout(timer);
      timer = setTimeout(() => giveUp('slow'), patienceMs);
    };
    const onDownloadProgress = ({ loaded, total = loaded }) => {
      if (request.signal.aborted) return;
      if (Math.max(loaded, total) > maxBytes) return giveUp('invalid');
      if (!onBytes || !loaded) return;
      // A song may take as long as it needs, while it keeps coming.
      wait();
      onBytes(loaded);
    };
    const cancel = () => giveUp('cancelled');

    if (signal?.aborted) cancel();
    signal?.addEventListener('abort', cancel);
    wait();
    try {
      const { status, data } = await http.get(path, {
        responseType,
        onDownloadProgress,
        signal: request.signal,
      });
      if (status === 200) return { status: 'ok', data };
      return { status: 'refused', cause: `HTTP ${status} for ${path}` };
    } catch (cause) {
      return { status: failure, cause };
    } finally {
      // A late progress event must not start the timer again.
      request.abort();
      clearTimeout(timer);
      signal?.removeEventListener('abort', cancel);
    }
  };

  let last;
  const getManifest = async ({ signal } = {}) => {
    const {
      status,
      cause,
      data: text,
    } = await get(MANIFEST_NAME, {
      responseType: 'text',
      maxBytes: MAX_MANIFEST_BYTES,
      signal,
    });
    if (status !== 'ok') return { status, cause };
    if (last?.text !== text) last = { text, ...readManifest(text) };
    return last.isUsable
      ? { status, entries: last.songs }
      : { status: 'invalid', cause: 'The manifest cannot be used' };
  };

  const downloadSong = async (id, { signal, onProgress } = {}) => {
    // Asked afresh, so that the entry describes the audio that comes with it.
    const manifest = await getManifest({ signal });
    if (manifest.status !== 'ok') return manifest;
    const entry = manifest.entries.find((each) => each.id === id);
    if (!entry?.download) return { status: 'missing' };

    const { sizeBytes } = entry.download;
    let hasBegun = false;
    const { status, cause, data } = await get(entry.download.url, {
      responseType: 'arraybuffer',
      maxBytes: sizeBytes,
      signal,
      onBytes: (loaded) => {
        hasBegun = true;
        onProgress?.(loaded / sizeBytes);
      },
    });
    if (status === 'unavailable' && hasBegun)
      return { status: 'cutOff', cause };
    if (status !== 'ok') return { status, cause };
    const bytes = new Uint8Array(data);
    if (bytes.length === sizeBytes) return { status, entry, bytes };
    return {
      status: bytes.length < sizeBytes ? 'cutOff' : 'invalid',
      cause: `${id} has ${bytes.length} of ${sizeBytes} bytes`,
    };
  };

  return { getManifest, downloadSong };
};
