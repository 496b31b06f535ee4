import { useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

export interface ItemScroller {
  scrollViewRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** For the one view that holds all of the scroll view's content. */
  contentRef: RefObject<View | null>;
  registerItem: (itemId: string, view: View | null) => void;
  scrollToItem: (itemId: string) => void;
}

export function useScrollToItem(): ItemScroller {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const itemViewsRef = useRef(new Map<string, View | null>());

  function scrollToItem(itemId: string): void {
    if (!contentRef.current) return;
    const itemView = itemViewsRef.current.get(itemId);
    itemView?.measureLayout(contentRef.current, (_left, top) => scrollViewRef.current?.scrollTo({ y: top }));
  }

  return {
    scrollViewRef,
    contentRef,
    registerItem: (itemId, view) => void itemViewsRef.current.set(itemId, view),
    scrollToItem,
  };
}
