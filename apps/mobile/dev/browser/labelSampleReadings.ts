import type { ModelRuntime } from '../../src/services/modelRuntime';

const LABEL_DURATION_MS = 15_000;
const LABEL_STYLE = `
  position: fixed; top: 0; left: 50%; translate: -50%; padding: 2px 12px; white-space: nowrap;
  border-radius: 0 0 8px 8px; background: black; color: white; font: 12px sans-serif;
  pointer-events: none;
`;

/**
 * Shows a label over the page whenever the fake model reads a photo. The fake cannot say so in its
 * own text, because the app drops every sentence that does not describe what was noticed.
 */
export function labelSampleReadings(modelRuntime: ModelRuntime): void {
  const { loadModel } = modelRuntime;
  modelRuntime.loadModel = (...args) => {
    const label = document.createElement('div');
    label.textContent = 'Sample reading from a fake model';
    label.style.cssText = LABEL_STYLE;
    document.body.append(label);
    setTimeout(() => label.remove(), LABEL_DURATION_MS);
    return loadModel(...args);
  };
}
