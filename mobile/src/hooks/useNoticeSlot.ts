import { createContext, useContext, useEffect, useId } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

/** In rising priority. The scrim of a sheet or dialog covers the other slots. */
const SLOT_KINDS = ['screen', 'content', 'overlay'] as const;

export type NoticeSlotKind = (typeof SLOT_KINDS)[number];

interface Slot {
  id: string;
  kind: NoticeSlotKind;
}

export function createNoticeSlotStore() {
  return createStore<Slot[]>(() => []);
}

/** The positions in one window where a notice would cover no control. */
export const NoticeSlotContext = createContext<ReturnType<typeof createNoticeSlotStore> | null>(
  null,
);

const unprovidedStore = createNoticeSlotStore();

function findSelectedSlot(slots: Slot[]): Slot | undefined {
  return SLOT_KINDS.flatMap((kind) => slots.filter((slot) => slot.kind === kind)).at(-1);
}

/** Offers a position while mounted. Returns true while notices are to be shown there. */
export function useNoticeSlot(kind: NoticeSlotKind): boolean {
  const store = useContext(NoticeSlotContext) ?? unprovidedStore;
  const id = useId();
  useEffect(() => {
    store.setState((slots) => [...slots, { id, kind }], true);
    return () => store.setState((slots) => slots.filter((slot) => slot.id !== id), true);
  }, [store, id, kind]);
  return useStore(store, (slots) => findSelectedSlot(slots)?.id === id);
}

export function useIsNoticeFloating(): boolean {
  const store = useContext(NoticeSlotContext) ?? unprovidedStore;
  return useStore(store, (slots) => slots.length === 0);
}
