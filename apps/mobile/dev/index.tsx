import { registerRootComponent } from 'expo';
import { useEffect, useState, type ReactElement } from 'react';

import { styleSwitches } from './browser/styleSwitches';
import { createPreview, type Preview } from './createPreview';
import { PreviewWindows } from './PreviewWindows';

const previewPromise = createPreview(new URLSearchParams(location.search));

function PreviewRoot(): ReactElement | null {
  const [preview, setPreview] = useState<Preview | null>(null);
  useEffect(() => void previewPromise.then(setPreview), []);
  return preview && <PreviewWindows {...preview} />;
}

styleSwitches();
registerRootComponent(PreviewRoot);
