import { statSync } from 'node:fs';
import {
  buildBytecode,
  formatSize,
  MAXIMUM_BYTECODE_BYTES,
  PLATFORMS,
} from './bytecode';

for (const platform of PLATFORMS) {
  const bytecodePath = buildBytecode(platform);
  const byteCount = statSync(bytecodePath).size;
  console.log(`${bytecodePath}: ${formatSize(byteCount)}`);
  if (byteCount > MAXIMUM_BYTECODE_BYTES) {
    console.error(
      `${bytecodePath} exceeds the limit of ${formatSize(MAXIMUM_BYTECODE_BYTES)}`,
    );
    process.exitCode = 1;
  }
}
