import type { Settings } from '../domain/settings/settings';
import { useSharedState } from './sharedState';
import { useSnapshot } from './useSnapshot';

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useSnapshot(useSharedState().settings, (settings) => settings[name]);
}
