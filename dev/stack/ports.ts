export const DEFAULT_PORTS = { api: 8000, fakeServer: 8001 };
