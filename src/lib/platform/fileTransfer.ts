export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  fileUri: string;
  signal?: AbortSignal;
}

/** Moves files over HTTP without loading them into JavaScript. Rejects if no response arrives. */
export interface FileTransfer {
  /** POSTs the file at `fileUri` as the raw request body. */
  upload(request: TransferRequest): Promise<{ status: number; body: string }>;
  /** Writes the response body to `fileUri`, creating its directory, only if the status is 200. */
  download(request: TransferRequest): Promise<{ status: number }>;
}
