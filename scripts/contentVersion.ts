import { createHash } from 'node:crypto';
import type { Content } from '../src/content/allContent';

/** The contents of src/content/version.json. */
export interface VersionFile {
  contentVersion: string;
  /** The content hash of every version that was ever released. */
  contentHashes: Record<string, string>;
}

const VERSION_PATTERN = /^\d{4}\.[1-9]\d*$/;

/** Hashes the parsed data, so that whitespace and line endings do not count. */
export const hashContent = (content: Content): string =>
  createHash('sha256').update(JSON.stringify(content)).digest('hex');

export const isReleased = (
  { contentVersion, contentHashes }: VersionFile,
  content: Content,
): boolean => contentHashes[contentVersion] === hashContent(content);

/** Returns versionFile with `content` released as contentVersion. */
export const recordRelease = (
  { contentHashes }: VersionFile,
  contentVersion: string,
  content: Content,
): VersionFile => {
  if (!VERSION_PATTERN.test(contentVersion)) {
    throw new Error(
      `version '${contentVersion}' must be <year>.<number>, such as 2027.1`,
    );
  }
  const contentHash = hashContent(content);
  const recordedHash = contentHashes[contentVersion];
  if (recordedHash !== undefined && recordedHash !== contentHash) {
    throw new Error(
      `version '${contentVersion}' is already recorded for different content; pass a new version`,
    );
  }
  return {
    contentVersion,
    contentHashes: { ...contentHashes, [contentVersion]: contentHash },
  };
};
