import { randomUUID } from 'expo-crypto';
import type { IdGenerator } from './IdGenerator';

export const nativeIdGenerator: IdGenerator = { createUuid: () => randomUUID() };
