import { ensureServerBundle } from './support/server-bundle';
import { ensureWebBuild } from './support/web-build';

await ensureServerBundle();
await ensureWebBuild();
