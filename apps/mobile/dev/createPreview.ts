import type { ComponentType } from 'react';

import { createApp, type WindowProps } from '../src/createApp';
import { createCameraScene } from './browser/createCameraScene';
import { createCanvasImageProcessor } from './browser/createCanvasImageProcessor';
import { labelSampleReadings } from './browser/labelSampleReadings';
import { promptForPhotoFiles } from './browser/promptForPhotoFiles';
import { connectToSyncServer } from './connectToSyncServer';
import { createFakeContext, type FakeContext } from './fakes/createFakeContext';
import { createFakeDisk } from './fakes/createFakeDisk';
import { createFakeServices } from './fakes/createFakeServices';
import { createFakeSignInButton } from './fakes/createFakeSignInButton';
import { applyScenarios } from './scenarios/applyScenarios';

export interface Preview {
  WindowRoot: ComponentType<WindowProps>;
  context: FakeContext;
}

declare global {
  /** Lets a browser flow change a fake while the app runs, such as the clock or the network. */
  var previewContext: FakeContext;
}

function createObjectUrl(bytes: Uint8Array): string {
  return URL.createObjectURL(new Blob([bytes as Uint8Array<ArrayBuffer>]));
}

/** Reads `scenario` (comma-separated names), `platform` and `time` (ISO 8601) from the query. */
export async function createPreview(query: URLSearchParams): Promise<Preview> {
  const scenarioNames = query.get('scenario')?.split(',') ?? [];
  const platform = query.get('platform') === 'android' ? 'android' : 'ios';
  const time = query.get('time');

  const disk = createFakeDisk(createObjectUrl);
  const services = await createFakeServices({
    platform,
    disk,
    SignInButton: createFakeSignInButton(platform),
  });
  services.imageProcessor.renderJpeg = createCanvasImageProcessor(disk).renderJpeg;
  services.photoLibrary.promptUser = promptForPhotoFiles;
  services.camera.scene = await createCameraScene();
  labelSampleReadings(services.modelRuntime);
  if (time) services.clock.setCurrentTime(new Date(time));

  const context = await createFakeContext(services);
  await applyScenarios(context, scenarioNames);
  globalThis.previewContext = context;

  // Scenarios configure the fake backend, so only a fresh install uses the real server.
  const syncUrl = scenarioNames.length === 0 && process.env.EXPO_PUBLIC_SYNC_URL;
  const syncBackend = syncUrl
    ? connectToSyncServer(syncUrl, context.signInProvider)
    : context.syncBackend;

  return { WindowRoot: createApp({ ...context, syncBackend }).WindowRoot, context };
}
