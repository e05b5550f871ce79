const PAYLOAD_PATTERN = /^arnica:[a-z_]+:([A-Z0-9]+)$/;

/** "7KP4 M3XD". */
export const formatCode = code => code.match(/.{1,4}/g).join(' ');

export const buildQrPayload = (kind, code) => `arnica:${kind}:${code}`;

/** Returns the code in `payload`, or null for a QR code that is not Arnica's. */
export const parseQrPayload = payload =>
  PAYLOAD_PATTERN.exec(payload)?.[1] ?? null;
