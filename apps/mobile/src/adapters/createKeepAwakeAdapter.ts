import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from '../services/keepAwake';

export function createKeepAwakeAdapter(): KeepAwake {
  return { activate: activateKeepAwakeAsync, deactivate: deactivateKeepAwake };
}
