import { openTab, pressButton, renderApp } from './renderApp';

/** Opens the Scan tab with camera access. `usedCount` scans have succeeded today. */
export async function openScanTab({ usedCount = 0, camera, controls, documents, ...options } = {}) {
  const usage = { localDate: '2027-01-08', successCount: usedCount };
  const services = await renderApp({
    controls: { camera: { permission: 'granted', ...camera }, ...controls },
    documents: { scan: { usage }, ...documents },
    ...options,
  });
  await openTab('Scan');
  return services;
}

export async function scanSample(sample, options = {}) {
  const services = await openScanTab({ camera: { sample }, ...options });
  await pressButton('Capture');
  return services;
}
