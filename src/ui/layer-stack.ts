import { useEffect, useId, useSyncExternalStore } from 'react';

/** Tracks components of which only the most recently mounted may render. */
interface LayerStack {
  /** Returns the function that removes the layer. */
  addLayer: (id: string) => () => void;
  getActiveId: () => string | undefined;
  subscribe: (listener: () => void) => () => void;
}

export function createLayerStack(): LayerStack {
  const listeners = new Set<() => void>();
  let layerIds: string[] = [];
  let activeId: string | undefined;

  function setActiveId(id: string | undefined): void {
    activeId = id;
    listeners.forEach((listener) => listener());
  }

  function setLayerIds(ids: string[]): void {
    layerIds = ids;
    if (activeId === layerIds.at(-1)) return;
    // No layer is active for one frame: iOS must dismiss a modal before it presents the next.
    setActiveId(undefined);
    if (layerIds.length > 0) requestAnimationFrame(() => setActiveId(layerIds.at(-1)));
  }

  return {
    addLayer: (id) => {
      setLayerIds([...layerIds, id]);
      return () => setLayerIds(layerIds.filter((layerId) => layerId !== id));
    },
    getActiveId: () => activeId,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function useIsActiveLayer(stack: LayerStack, isEnabled = true): boolean {
  const id = useId();
  useEffect(() => (isEnabled ? stack.addLayer(id) : undefined), [stack, id, isEnabled]);
  return useSyncExternalStore(stack.subscribe, () => stack.getActiveId() === id);
}

export function useHasActiveLayer(stack: LayerStack): boolean {
  return useSyncExternalStore(stack.subscribe, () => stack.getActiveId() !== undefined);
}
