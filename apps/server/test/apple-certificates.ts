import { webcrypto } from 'node:crypto';
import {
  AuthorityInfoAccessExtension,
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
  type X509Certificate,
} from '@peculiar/x509';
import { SignJWT, type JWTPayload } from 'jose';

const KEY_ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = new Uint8Array([5, 0]);
// Apple's library requires these marker extensions.
const INTERMEDIATE_EXTENSION = new Extension('1.2.840.113635.100.6.2.1', false, ASN1_NULL);
const LEAF_EXTENSION = new Extension('1.2.840.113635.100.6.11.1', false, ASN1_NULL);

interface CertifiedKey {
  certificate: X509Certificate;
  privateKey: webcrypto.CryptoKey;
}

export interface AppleSigner {
  rootCertificate: Buffer;
  signPayload(payload: JWTPayload): Promise<string>;
}

async function createCertifiedKey(name: string, extensions: Extension[], issuer?: CertifiedKey): Promise<CertifiedKey> {
  const { publicKey, privateKey } = await webcrypto.subtle.generateKey(KEY_ALGORITHM, false, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: issuer?.certificate.subject ?? `CN=${name}`,
    notBefore: new Date('2000-01-01'),
    notAfter: new Date('2100-01-01'),
    signingAlgorithm: KEY_ALGORITHM,
    signingKey: issuer?.privateKey ?? privateKey,
    publicKey,
    extensions,
  });
  return { certificate, privateKey };
}

/** Generates a three-certificate chain like the one with which the App Store signs. */
export async function createAppleSigner(ocspUrl?: string): Promise<AppleSigner> {
  const authorityExtension = new BasicConstraintsExtension(true);
  const ocspExtensions = ocspUrl === undefined ? [] : [new AuthorityInfoAccessExtension({ ocsp: ocspUrl })];
  const root = await createCertifiedKey('Root', [authorityExtension]);
  const intermediateExtensions = [authorityExtension, INTERMEDIATE_EXTENSION, ...ocspExtensions];
  const intermediate = await createCertifiedKey('Intermediate', intermediateExtensions, root);
  const leaf = await createCertifiedKey('Leaf', [LEAF_EXTENSION, ...ocspExtensions], intermediate);
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
  return {
    rootCertificate: Buffer.from(root.certificate.rawData),
    signPayload: (payload) => new SignJWT(payload).setProtectedHeader({ alg: 'ES256', x5c }).sign(leaf.privateKey),
  };
}
