import 'reflect-metadata';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { SignJWT } from 'jose';

const ASN1_NULL = Uint8Array.of(5, 0);

export const CA_EXTENSION = new BasicConstraintsExtension(true);
export const INTERMEDIATE_EXTENSION = new Extension('1.2.840.113635.100.6.2.1', false, ASN1_NULL);
const LEAF_EXTENSION = new Extension('1.2.840.113635.100.6.11.1', false, ASN1_NULL);

/** Without `issuer`, the certificate is self-signed. */
async function createCertificate({ subject, namedCurve, issuer, ...fields }) {
  const keys = await crypto.subtle.generateKey({ name: 'ECDSA', namedCurve }, true, [
    'sign',
    'verify',
  ]);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    publicKey: keys.publicKey,
    signingKey: issuer?.privateKey ?? keys.privateKey,
    signingAlgorithm: { name: 'ECDSA', hash: 'SHA-384' },
    notBefore: new Date('2020-01-01'),
    notAfter: new Date('2040-01-01'),
    ...fields,
  });
  return { certificate, privateKey: keys.privateKey };
}

/** Generates a chain shaped like the App Store's. The arguments override certificate fields. */
export async function createCertificateChain({ intermediateFields, leafFields } = {}) {
  const root = await createCertificate({
    subject: 'CN=Root',
    namedCurve: 'P-384',
    extensions: [CA_EXTENSION],
  });
  const intermediate = await createCertificate({
    subject: 'CN=Intermediate',
    namedCurve: 'P-384',
    issuer: root,
    extensions: [CA_EXTENSION, INTERMEDIATE_EXTENSION],
    ...intermediateFields,
  });
  const leaf = await createCertificate({
    subject: 'CN=Leaf',
    namedCurve: 'P-256',
    issuer: intermediate,
    extensions: [LEAF_EXTENSION],
    ...leafFields,
  });
  return { root, intermediate, leaf };
}

/** Returns a StoreKit 2 signed transaction. `fields` override those of a monthly subscription. */
export function signTransaction({ root, intermediate, leaf }, fields) {
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
  return new SignJWT({
    transactionId: '2000000000000002',
    originalTransactionId: '2000000000000001',
    bundleId: 'app.minnebo',
    environment: 'Production',
    productId: 'app.minnebo.premium.monthly',
    purchaseDate: Date.parse('2025-03-01T10:00:00Z'),
    signedDate: Date.parse('2025-03-01T10:00:00Z'),
    expiresDate: Date.parse('2025-04-01T10:00:00Z'),
    ...fields,
  })
    .setProtectedHeader({ alg: 'ES256', x5c })
    .sign(leaf.privateKey);
}
