import { createEmitter } from './emitter';

export function createFakeLifecycle() {
  const changes = createEmitter<boolean>();
  return { watchForeground: changes.subscribe, setForeground: changes.emit };
}
