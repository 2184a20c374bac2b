import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import forge from 'node-forge';
import { afterAll } from 'vitest';

/** A self-signed certificate for 127.0.0.1. A process trusts it by NODE_EXTRA_CA_CERTS=`file`. */
export function createCertificate() {
  const { pki, md } = forge;
  const { publicKey, privateKey } = pki.rsa.generateKeyPair(2048);
  const name = [{ name: 'commonName', value: 'Test mail server' }];
  const certificate = Object.assign(pki.createCertificate(), { publicKey, serialNumber: '01' });
  certificate.validity.notAfter = new Date(Date.now() + 86_400_000);
  certificate.setSubject(name);
  certificate.setIssuer(name);
  certificate.setExtensions([{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }]);
  certificate.sign(privateKey, md.sha256.create());

  const cert = pki.certificateToPem(certificate);
  const folder = mkdtempSync(join(tmpdir(), 'ospiva-'));
  const file = join(folder, 'certificate.pem');
  writeFileSync(file, cert);
  afterAll(() => rmSync(folder, { recursive: true }));
  return { key: pki.privateKeyToPem(privateKey), cert, file };
}
