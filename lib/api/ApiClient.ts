import { z } from 'zod';
import { BYTES_PER_MB } from '@/lib/core/constants';
import {
  MAX_BACKUP_BYTES,
  revisionListSchema,
  uploadResultSchema,
  verificationSchema,
  versionInfoSchema,
  type DesktopRequestBody,
  type Receipt,
  type Revision,
  type SuggestionBody,
  type UploadQuery,
  type UploadResult,
  type VerificationStatus,
  type VersionInfo,
} from './schemas';

interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  headers?: Record<string, string>;
  body?: string | Uint8Array<ArrayBuffer>;
}

/** The part of `fetch` that the client uses. */
export type HttpFetch = (
  url: string,
  request: HttpRequest & { signal: AbortSignal },
) => Promise<Pick<Response, 'ok' | 'status' | 'arrayBuffer'>>;

export interface BackupCredentials {
  deviceId: string;
  accessToken: string;
}

export class ApiError extends Error {
  /** `status` is null when no valid response arrived. */
  constructor(
    readonly status: number | null,
    options?: ErrorOptions,
  ) {
    super(
      status === null ? 'The request got no valid response.' : `The server returned HTTP ${status}.`,
      options,
    );
  }
}

const TIMEOUT_STEP_MS = 10_000;
const submissionResultSchema = z.object({ id: z.uuid() });

/** Returns 10 s, plus 10 s for each full MB of `sizeBytes`. */
function calculateTimeoutMs(sizeBytes: number): number {
  return TIMEOUT_STEP_MS * (1 + Math.floor(sizeBytes / BYTES_PER_MB));
}

function parseResponse<Value>(schema: z.ZodType<Value>, bytes: Uint8Array): Value {
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch (cause) {
    throw new ApiError(null, { cause });
  }
}

function createAuthorization({ accessToken }: BackupCredentials): Record<string, string> {
  return { authorization: `Bearer ${accessToken}` };
}

/** The server's routes. Every method rejects with an `ApiError`. */
export class ApiClient {
  constructor(
    private readonly baseUrl: string,
    private readonly fetch: HttpFetch,
  ) {}

  async getVersionInfo(): Promise<VersionInfo> {
    return parseResponse(versionInfoSchema, await this.sendRequest('/version', { method: 'GET' }));
  }

  async sendSuggestion(body: SuggestionBody): Promise<void> {
    parseResponse(submissionResultSchema, await this.postJson('/suggestions', body));
  }

  async sendDesktopRequest(body: DesktopRequestBody): Promise<void> {
    parseResponse(submissionResultSchema, await this.postJson('/desktop-requests', body));
  }

  async verifyReceipt({ store, receipt }: Receipt): Promise<VerificationStatus> {
    const response = await this.postJson('/entitlements/verify', { store, receipt });
    return parseResponse(verificationSchema, response).status;
  }

  async uploadBackup(
    credentials: BackupCredentials,
    { revisionId, baseRevisionId }: UploadQuery,
    body: Uint8Array<ArrayBuffer>,
  ): Promise<UploadResult> {
    // The server closes the connection on an oversized body, which `fetch` may report as a network error.
    if (body.length > MAX_BACKUP_BYTES) throw new ApiError(413);
    const query = new URLSearchParams({ revisionId, ...(baseRevisionId && { baseRevisionId }) });
    const headers = { ...createAuthorization(credentials), 'content-type': 'application/octet-stream' };
    const path = `/backup/${credentials.deviceId}?${query}`;
    return parseResponse(
      uploadResultSchema,
      await this.sendRequest(path, { method: 'PUT', headers, body }, body.length),
    );
  }

  async listRevisions(credentials: BackupCredentials): Promise<Revision[]> {
    const response = await this.sendRequest(`/backup/${credentials.deviceId}/revisions`, {
      method: 'GET',
      headers: createAuthorization(credentials),
    });
    return parseResponse(revisionListSchema, response).revisions;
  }

  async downloadBackup(
    credentials: BackupCredentials,
    { revisionId, sizeBytes }: Revision,
  ): Promise<Uint8Array> {
    const archive = await this.sendRequest(
      `/backup/${credentials.deviceId}?revisionId=${revisionId}`,
      { method: 'GET', headers: createAuthorization(credentials) },
      sizeBytes,
    );
    // On Android, `fetch` returns the bytes received so far when the connection drops.
    if (archive.length < sizeBytes) throw new ApiError(null);
    return archive;
  }

  async deleteBackup(credentials: BackupCredentials): Promise<void> {
    await this.sendRequest(`/backup/${credentials.deviceId}`, {
      method: 'DELETE',
      headers: createAuthorization(credentials),
    });
  }

  private postJson(path: string, body: object): Promise<Uint8Array> {
    const headers = { 'content-type': 'application/json' };
    return this.sendRequest(path, { method: 'POST', headers, body: JSON.stringify(body) });
  }

  /** Returns the body of a 2xx response. `transferBytes` is the expected size of the transfer. */
  private async sendRequest(path: string, request: HttpRequest, transferBytes = 0): Promise<Uint8Array> {
    const controller = new AbortController();
    const timeoutId = setTimeout(() => controller.abort(), calculateTimeoutMs(transferBytes));
    try {
      const response = await this.fetch(this.baseUrl + path, { ...request, signal: controller.signal });
      if (!response.ok) throw new ApiError(response.status);
      return new Uint8Array(await response.arrayBuffer());
    } catch (cause) {
      throw cause instanceof ApiError ? cause : new ApiError(null, { cause });
    } finally {
      clearTimeout(timeoutId);
    }
  }
}
