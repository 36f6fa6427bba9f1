import type { ComponentType } from 'react';

import { createApp, type WindowProps } from '../src/createApp';
import { createCanvasImageProcessor } from './browser/createCanvasImageProcessor';
import { promptForPhotoFiles } from './browser/promptForPhotoFiles';
import { createFakeContext, type FakeContext } from './fakes/createFakeContext';
import { createFakeDisk } from './fakes/createFakeDisk';
import { createFakeServices } from './fakes/createFakeServices';
import { getSamplePhoto } from './samplePhotos/getSamplePhoto';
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

/** Reads `scenario` (comma-separated names) and `time` (ISO 8601) from the page's query. */
export async function createPreview(query: URLSearchParams): Promise<Preview> {
  const services = await createFakeServices({ disk: createFakeDisk(createObjectUrl) });
  services.imageProcessor.renderJpeg = createCanvasImageProcessor(services.disk).renderJpeg;
  services.photoLibrary.promptUser = promptForPhotoFiles;
  services.camera.scene = getSamplePhoto('front');
  const time = query.get('time');
  if (time) services.clock.setCurrentTime(new Date(time));

  const context = await createFakeContext(services);
  await applyScenarios(context, query.get('scenario')?.split(',') ?? []);
  globalThis.previewContext = context;

  return { WindowRoot: createApp(services).WindowRoot, context };
}
