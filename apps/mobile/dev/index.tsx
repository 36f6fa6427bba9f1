import { registerRootComponent } from 'expo';
import { useEffect, useState, type ReactElement } from 'react';

import { createPreview, type Preview } from './createPreview';
import { PreviewWindows } from './PreviewWindows';

const previewPromise = createPreview(new URLSearchParams(location.search));

function PreviewRoot(): ReactElement | null {
  const [preview, setPreview] = useState<Preview | null>(null);
  useEffect(() => void previewPromise.then(setPreview), []);
  return preview && <PreviewWindows {...preview} />;
}

registerRootComponent(PreviewRoot);
