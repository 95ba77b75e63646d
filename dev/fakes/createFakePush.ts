import type { Push } from '../../src/services/push/Push';

export function createFakePush(_gatewayUrl?: string): Push {
  return {};
}
