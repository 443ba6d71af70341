import type { onRequestHookHandler } from 'fastify';

/** No `upgrade-insecure-requests`: over plain HTTP on a local network it would block every script. */
export const WEB_APP_POLICY = [
  "default-src 'self'",
  // React Native for Web writes its styles into the page.
  "style-src 'self' 'unsafe-inline'",
  // Files are picked, fetched with the session's token and shown as blobs.
  "img-src 'self' blob: data:",
  "connect-src 'self' blob: data:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join('; ');

const HEADERS = {
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
};

const HTTPS_HEADERS = { ...HEADERS, 'strict-transport-security': 'max-age=31536000' };

export const addSecurityHeaders: onRequestHookHandler = (request, reply, done) => {
  reply.headers(request.protocol === 'https' ? HTTPS_HEADERS : HEADERS);
  done();
};
