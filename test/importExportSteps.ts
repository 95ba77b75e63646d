import { advanceTime, openTab, pressButton, renderApp, setControls } from './renderApp';

/** Launches the app with `options` and opens Import/Export from the Portfolios tab. */
export async function openImportExport(options) {
  const services = await renderApp(options);
  await openTab('Portfolios');
  await pressButton(options?.setupSql ? 'Import and export' : 'Import from a file');
  return services;
}

export async function pickFile(services, pickedFile) {
  await setControls(services, { fileTransfer: { pickedFile } });
  await pressButton('Choose a file');
  await advanceTime();
}

export function getSharedFiles(services) {
  return services.fileTransfer.controls.getState().sharedFiles;
}
