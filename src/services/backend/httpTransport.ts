import axios, { type AxiosProgressEvent } from 'axios';

import type { Transport } from './transport';

const SILENCE_MS = 8000;
/** An upload falls silent while the system's send buffer drains. */
const UPLOAD_SILENCE_MS = 45_000;

/** Gives up on silence, not on duration: on one bar of signal a long list is slow, but it arrives. */
export function createHttpTransport(baseURL: string): Transport {
  return async ({ method, path, query, body, headers, signal, onUploadProgress }) => {
    const request = new AbortController();
    const abort = () => request.abort();

    let silence: ReturnType<typeof setTimeout> | undefined;
    const heard = () => {
      clearTimeout(silence);
      silence = setTimeout(abort, onUploadProgress ? UPLOAD_SILENCE_MS : SILENCE_MS);
    };
    const sent = ({ progress = 0 }: AxiosProgressEvent) => {
      heard();
      onUploadProgress?.(progress);
    };

    heard();
    if (signal?.aborted) abort();
    signal?.addEventListener('abort', abort);
    try {
      const response = await axios.request<unknown>({
        baseURL,
        method,
        url: path,
        params: query,
        data: body,
        headers,
        signal: request.signal,
        validateStatus: null,
        onDownloadProgress: heard,
        onUploadProgress: onUploadProgress && sent,
      });
      return { status: response.status, body: response.data, date: response.headers.date?.toString() };
    } finally {
      clearTimeout(silence);
      signal?.removeEventListener('abort', abort);
    }
  };
}
