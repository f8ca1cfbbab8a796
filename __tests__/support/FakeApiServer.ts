import { RETAINED_REVISION_COUNT } from '@/lib/api/schemas';

function createResponse(status, body = {}) {
  const bytes = body instanceof Uint8Array ? body : new TextEncoder().encode(JSON.stringify(body));
  return { status, ok: status < 300, arrayBuffer: async () => bytes.slice().buffer };
}

/** A `NetworkService` that answers from memory. It can be told to fail, to delay or to lose responses. */
export class FakeApiServer {
  isOnline = true;
  shouldLoseResponses = false;
  delayMs = 0;
  errorStatusByPath = {};
  verificationStatus = 'granted';
  versionInfo = { latest: '1.0.0', minSupported: '1.0.0' };
  /** The `{ path, body }` of each accepted POST. */
  posts = [];
  revisionsByDeviceId = new Map();
  reconnectListeners = new Set();

  /** The revisions of every backup, newest first. */
  get revisions() {
    return [...this.revisionsByDeviceId.values()].flat();
  }

  fetch = async (url, request) => {
    if (!this.isOnline) throw new TypeError('Network request failed');
    if (this.delayMs > 0) {
      await new Promise((resolve, reject) => {
        setTimeout(resolve, this.delayMs);
        request.signal.addEventListener('abort', reject);
      });
    }
    const response = this.handleRequest(new URL(url), request);
    if (this.shouldLoseResponses) throw new TypeError('Network request failed');
    return response;
  };

  onReconnect = (listener) => {
    this.reconnectListeners.add(listener);
    return () => void this.reconnectListeners.delete(listener);
  };

  restoreConnection() {
    this.isOnline = true;
    for (const listener of this.reconnectListeners) listener();
  }

  handleRequest(url, request) {
    const path = url.pathname;
    if (this.errorStatusByPath[path]) return createResponse(this.errorStatusByPath[path]);
    if (path === '/version') return createResponse(200, this.versionInfo);
    if (path.startsWith('/backup/')) return this.handleBackupRequest(url, request);
    const body = JSON.parse(request.body);
    this.posts.push({ path, body });
    return createResponse(
      200,
      path === '/entitlements/verify' ? { status: this.verificationStatus } : { id: body.id },
    );
  }

  handleBackupRequest({ pathname, searchParams }, { method, body }) {
    const [, , deviceId, subresource] = pathname.split('/');
    const revisions = this.revisionsByDeviceId.get(deviceId) ?? [];
    const revisionId = searchParams.get('revisionId');
    if (subresource)
      return createResponse(200, { revisions: revisions.map(({ archive, ...fields }) => fields) });
    if (method === 'GET')
      return createResponse(200, revisions.find((revision) => revision.revisionId === revisionId).archive);
    if (method === 'DELETE') {
      this.revisionsByDeviceId.delete(deviceId);
      return createResponse(204);
    }
    const newestId = revisions.at(0)?.revisionId ?? null;
    if (newestId === revisionId) return createResponse(200, { isDuplicate: true });
    if (newestId !== searchParams.get('baseRevisionId')) return createResponse(409);
    const revision = {
      revisionId,
      createdAt: new Date().toISOString(),
      sizeBytes: body.length,
      archive: body,
    };
    this.revisionsByDeviceId.set(deviceId, [revision, ...revisions].slice(0, RETAINED_REVISION_COUNT));
    return createResponse(200, { isDuplicate: false });
  }
}
