// Preloaded by `npm run ts`. SWC would otherwise read the root tsconfig.json, which belongs to the
// Expo app and emits no decorator metadata.
import { fileURLToPath } from 'node:url';

process.env.SWC_NODE_PROJECT = fileURLToPath(new URL('../tsconfig.node.json', import.meta.url));
await import('@swc-node/register/esm-register');
