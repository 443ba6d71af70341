import { ensureWebBuild } from './support/web-build';

await ensureWebBuild();
await import('../server/src/main');
