import type { KeepAwake } from '../../src/services/keepAwake';

export interface FakeKeepAwake extends KeepAwake {
  activeTags: Set<string>;
}

export function createFakeKeepAwake(): FakeKeepAwake {
  const activeTags = new Set<string>();
  return {
    activeTags,
    async activate(tag) {
      activeTags.add(tag);
    },
    async deactivate(tag) {
      activeTags.delete(tag);
    },
  };
}
