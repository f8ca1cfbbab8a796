import { execFileSync } from 'node:child_process';
import { sign, X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { registerCleanup } from './testServer';

/** Starts a loopback server for the current test that answers every request with `status` and `body`. */
export async function startStoreMock(status, body) {
  const requestUrls = [];
  const server = createServer((request, response) => {
    requestUrls.push(request.url);
    response
      .writeHead(status, { 'content-type': 'application/json', connection: 'close' })
      .end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  registerCleanup(() => once(server.close(), 'close'));
  return { url: `http://127.0.0.1:${server.address().port}`, requestUrls };
}

function createCertificate(directory, name, issuerOptions = '') {
  const options = `req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -subj /CN=${name} -keyout ${name}.key -out ${name}.pem ${issuerOptions}`;
  execFileSync('openssl', options.trim().split(' '), { cwd: directory, stdio: 'pipe' });
  return new X509Certificate(readFileSync(path.join(directory, `${name}.pem`))).raw;
}

/** Creates a certificate chain with Apple's two extension OIDs, and a function that signs with its leaf. */
export function createAppleSigner() {
  const directory = mkdtempSync(path.join(tmpdir(), 'ironstave-'));
  const rootCertificate = createCertificate(directory, 'root');
  const intermediate = createCertificate(
    directory,
    'intermediate',
    '-CA root.pem -CAkey root.key -addext 1.2.840.113635.100.6.2.1=DER:0500',
  );
  const leaf = createCertificate(
    directory,
    'leaf',
    '-CA intermediate.pem -CAkey intermediate.key -addext 1.2.840.113635.100.6.11.1=DER:0500',
  );
  const key = readFileSync(path.join(directory, 'leaf.key'));
  rmSync(directory, { recursive: true });
  const header = {
    alg: 'ES256',
    x5c: [leaf, intermediate, rootCertificate].map((der) => der.toString('base64')),
  };

  function signTransaction(transaction) {
    const content = [header, transaction]
      .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
      .join('.');
    return `${content}.${sign('sha256', Buffer.from(content), { key, dsaEncoding: 'ieee-p1363' }).toString('base64url')}`;
  }
  return { rootCertificate, signTransaction };
}
