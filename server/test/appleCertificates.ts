import { X509Certificate } from 'node:crypto';

import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { SignJWT, type JWTPayload } from 'jose';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = new Uint8Array([5, 0]);
const AUTHORITY_EXTENSION = new BasicConstraintsExtension(true);

async function issueCertificate(
  subject: string,
  extensions: Extension[],
  issuer?: { subject: string; privateKey: CryptoKey },
) {
  const { publicKey, privateKey } = await crypto.subtle.generateKey(ALGORITHM, false, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    notBefore: new Date('2026-01-01'),
    notAfter: new Date('2028-01-01'),
    signingAlgorithm: ALGORITHM,
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    extensions,
  });
  return { subject, privateKey, certificate };
}

/** Creates a chain shaped like the App Store's, valid during 2026 and 2027. */
export async function createAppleChain({
  leafOid = '1.2.840.113635.100.6.11.1',
  intermediateOid = '1.2.840.113635.100.6.2.1',
} = {}) {
  const root = await issueCertificate('CN=Test Root', [AUTHORITY_EXTENSION]);
  const intermediate = await issueCertificate(
    'CN=Test Intermediate',
    [AUTHORITY_EXTENSION, new Extension(intermediateOid, false, ASN1_NULL)],
    root,
  );
  const leaf = await issueCertificate(
    'CN=Test Leaf',
    [new Extension(leafOid, false, ASN1_NULL)],
    intermediate,
  );
  const certificates = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));

  return {
    certificates,
    rootCertificate: new X509Certificate(root.certificate.toString('pem')),
    signPayload: (payload: JWTPayload, x5c = certificates) =>
      new SignJWT(payload).setProtectedHeader({ alg: 'ES256', x5c }).sign(leaf.privateKey),
  };
}
