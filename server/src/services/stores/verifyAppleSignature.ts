import { X509Certificate } from 'node:crypto';

import * as x509 from '@peculiar/x509';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';
import { z } from 'zod';

// Apple's root also issues developers' certificates. Only these extensions mark the App Store's own.
const RECEIPT_SIGNING_OID = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';

const certificateSchema = z
  .string()
  .transform((base64) => new X509Certificate(Buffer.from(base64, 'base64')));
// The third certificate is the sender's copy of the root, which proves nothing.
const headerSchema = z.object({ x5c: z.tuple([certificateSchema, certificateSchema, z.string()]) });
const payloadSchema = z.looseObject({ signedDate: z.number() });

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.issuer === issuer.subject && certificate.verify(issuer.publicKey);
}

/** Node's X509Certificate does not expose private extensions. */
function hasExtension(certificate: X509Certificate, oid: string): boolean {
  return new x509.X509Certificate(certificate.toString()).getExtension(oid) !== null;
}

function isValidAt(certificate: X509Certificate, timeMs: number): boolean {
  return Date.parse(certificate.validFrom) <= timeMs && timeMs <= Date.parse(certificate.validTo);
}

/** Returns the payload of a JWS that the App Store signed under `rootCertificate`, and rejects any other. */
export async function verifyAppleSignature(jws: string, rootCertificate: X509Certificate): Promise<unknown> {
  const [leaf, intermediate] = headerSchema.parse(decodeProtectedHeader(jws)).x5c;
  if (!isIssuedBy(intermediate, rootCertificate) || !isIssuedBy(leaf, intermediate)) {
    throw new Error('The x5c chain does not lead to the configured root certificate');
  }
  if (!hasExtension(leaf, RECEIPT_SIGNING_OID) || !hasExtension(intermediate, INTERMEDIATE_OID)) {
    throw new Error('The x5c chain lacks an App Store extension');
  }

  await compactVerify(jws, leaf.publicKey, { algorithms: ['ES256'] });
  const payload = payloadSchema.parse(decodeJwt(jws));
  if (
    ![leaf, intermediate, rootCertificate].every((certificate) => isValidAt(certificate, payload.signedDate))
  ) {
    throw new Error(`A certificate is not valid at signedDate=${payload.signedDate}`);
  }
  return payload;
}
