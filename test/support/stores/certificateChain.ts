import { generateKeyPairSync, type KeyPairKeyObjectResult } from 'node:crypto';

import { SignJWT } from 'jose';
import jsrsasign from 'jsrsasign';

// Apple's library requires these marker extensions, whose value is an ASN.1 NULL.
const INTERMEDIATE_MARKER = { extname: '1.2.840.113635.100.6.2.1', extn: '0500' };
const LEAF_MARKER = { extname: '1.2.840.113635.100.6.11.1', extn: '0500' };
const AUTHORITY_EXTENSION = { extname: 'basicConstraints', cA: true };

interface Identity extends KeyPairKeyObjectResult {
  name: string;
}

export interface CertificateChain {
  rootCertificate: Buffer;
  signPayload: (payload: object) => Promise<string>;
}

function createIdentity(commonName: string): Identity {
  return { name: `/CN=${commonName}`, ...generateKeyPairSync('ec', { namedCurve: 'P-256' }) };
}

function issueCertificate(
  subject: Identity,
  issuer: Identity,
  extensions: { extname: string }[],
): Buffer {
  const certificate = new jsrsasign.KJUR.asn1.x509.Certificate({
    version: 3,
    serial: { int: 1 },
    issuer: { str: issuer.name },
    subject: { str: subject.name },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: subject.publicKey.export({ type: 'spki', format: 'pem' }).toString(),
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
  });
  return Buffer.from(certificate.getEncodedHex(), 'hex');
}

/** Generates a root, an intermediate and a leaf that have the form of the App Store's. */
export function generateCertificateChain(): CertificateChain {
  const root = createIdentity('Test Root');
  const intermediate = createIdentity('Test Intermediate');
  const leaf = createIdentity('Test Leaf');
  const rootCertificate = issueCertificate(root, root, [AUTHORITY_EXTENSION]);
  const x5c = [
    issueCertificate(leaf, intermediate, [LEAF_MARKER]),
    issueCertificate(intermediate, root, [AUTHORITY_EXTENSION, INTERMEDIATE_MARKER]),
    rootCertificate,
  ].map((certificate) => certificate.toString('base64'));

  return {
    rootCertificate,
    signPayload: (payload) =>
      new SignJWT({ signedDate: Date.now(), ...payload })
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.privateKey),
  };
}
