// @peculiar/x509 requires this polyfill to be loaded first.
import 'reflect-metadata';
import { BasicConstraintsExtension, X509Certificate } from '@peculiar/x509';
import { compactVerify, decodeJwt, decodeProtectedHeader, importX509 } from 'jose';

const SIGNATURE_ALGORITHM = 'ES256';
const CHAIN_LENGTH = 3;
// Apple's root also issues developers' certificates. These extensions mark the App Store's own.
const INTERMEDIATE_EXTENSION_OID = '1.2.840.113635.100.6.2.1';
const LEAF_EXTENSION_OID = '1.2.840.113635.100.6.11.1';

/** Returns the payload of `jws`. Throws unless the App Store signed it under `rootCertificate`. */
export async function verifySignedPayload(jws, rootCertificate) {
  const { x5c } = decodeProtectedHeader(jws);
  if (x5c?.length !== CHAIN_LENGTH) throw new Error(`x5c must hold ${CHAIN_LENGTH} certificates`);
  // x5c[2] is the root that the sender claims. Only the configured root is trusted.
  const leaf = new X509Certificate(x5c[0]);
  const intermediate = new X509Certificate(x5c[1]);
  const root = new X509Certificate(rootCertificate);
  const payload = decodeJwt(jws);
  // A subscription can outlast the certificate that signed it.
  const date = new Date(payload.signedDate);

  await verifyCertificate(intermediate, {
    issuer: root,
    extensionOid: INTERMEDIATE_EXTENSION_OID,
    date,
  });
  await verifyCertificate(leaf, { issuer: intermediate, extensionOid: LEAF_EXTENSION_OID, date });
  const publicKey = await importX509(leaf.toString('pem'), SIGNATURE_ALGORITHM);
  await compactVerify(jws, publicKey, { algorithms: [SIGNATURE_ALGORITHM] });
  return payload;
}

async function verifyCertificate(certificate, { issuer, extensionOid, date }) {
  if (!issuer.getExtension(BasicConstraintsExtension)?.ca) {
    throw new Error(`issuer ${issuer.subject} is not a certificate authority`);
  }
  const isSignedByIssuer = await certificate.verify({ publicKey: issuer, signatureOnly: true });
  if (!isSignedByIssuer) {
    throw new Error(`certificate ${certificate.subject} is not signed by ${issuer.subject}`);
  }
  if (!certificate.getExtension(extensionOid)) {
    throw new Error(`certificate ${certificate.subject} lacks extension ${extensionOid}`);
  }
  const isValidAtDate = certificate.notBefore <= date && date <= certificate.notAfter;
  if (!isValidAtDate) {
    throw new Error(`certificate ${certificate.subject} is not valid at signedDate`);
  }
}
