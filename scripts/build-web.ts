import { ensureWebBuild } from './support/web-build';

await ensureWebBuild();
