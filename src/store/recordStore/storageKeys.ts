import { COLLECTION_NAMES, type CollectionName } from '@/domain/records';

const FORMAT_VERSION = 'v1';
const BUCKET_NAME_LENGTH = 2;

export interface StorageScope {
  userId: string;
  teamId: string;
}

export interface BucketAddress extends StorageScope {
  collection: CollectionName;
  bucketName: string;
}

/** Record ids are UUIDs, so a collection spreads evenly over 256 buckets. */
export function getBucketName(recordId: string): string {
  return recordId.slice(0, BUCKET_NAME_LENGTH);
}

function getScopePrefix({ userId, teamId }: StorageScope): string {
  return `${FORMAT_VERSION}/${userId}/${teamId}`;
}

export function getBucketKey(address: BucketAddress): string {
  return `${getScopePrefix(address)}/${address.collection}/${address.bucketName}`;
}

/** Returns `null` if `key` is not the key of a bucket. */
export function parseBucketKey(key: string): BucketAddress | null {
  const [version, userId, teamId, collectionName, bucketName] = key.split('/');
  const collection = COLLECTION_NAMES.find((name) => name === collectionName);
  if (version !== FORMAT_VERSION || !userId || !teamId || !collection || !bucketName) return null;
  return { userId, teamId, collection, bucketName };
}

export function getCheckpointKey(scope: StorageScope): string {
  return `${getScopePrefix(scope)}/syncCheckpoint`;
}

/** @param copyId Distinguishes the copies of a bucket that became unreadable more than once. */
export function getQuarantineKey(address: BucketAddress, copyId: string): string {
  return `${getScopePrefix(address)}/quarantine/${address.collection}/${address.bucketName}/${copyId}`;
}
