export interface BackendRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** Below the API's address, such as `/slots`. */
  path: string;
  query?: Record<string, string | number | undefined>;
  body?: unknown;
  headers?: Record<string, string>;
  signal?: AbortSignal;
  /** Marks an upload, and hears what share of it has gone out. */
  onUploadProgress?: (fraction: number) => void;
}

export interface BackendResponse {
  status: number;
  /** Parsed if it was JSON. */
  body: unknown;
  /** The `Date` header. */
  date?: string;
}

/** Resolves with whatever answered, and rejects if nothing did. */
export type Transport = (request: BackendRequest) => Promise<BackendResponse>;
