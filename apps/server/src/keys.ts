import { createHmac, createSecretKey, hkdfSync, type KeyObject } from 'node:crypto';

const KEY_BYTE_COUNT = 32;

export interface ServerKeys {
  signingKey: KeyObject;
  hashingKey: KeyObject;
  encryptionKey: KeyObject;
}

function deriveKey(serverSecret: string, purpose: string): KeyObject {
  return createSecretKey(Buffer.from(hkdfSync('sha256', serverSecret, '', purpose, KEY_BYTE_COUNT)));
}

export function deriveKeys(serverSecret: string): ServerKeys {
  return {
    signingKey: deriveKey(serverSecret, 'signing'),
    hashingKey: deriveKey(serverSecret, 'hashing'),
    encryptionKey: deriveKey(serverSecret, 'encryption'),
  };
}

/** HMAC-SHA-256. Without the key, a copy of the database cannot confirm a guessed `value`. */
export function computeKeyedHash({ hashingKey }: ServerKeys, value: string | Uint8Array): string {
  return createHmac('sha256', hashingKey).update(value).digest('base64url');
}
