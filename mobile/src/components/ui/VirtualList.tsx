import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { createContext, use, useLayoutEffect, useRef, type Ref } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

const ItemCountRefContext = createContext({ current: 0 });

/**
 * A layout event can arrive after the list has shrunk, and FlashList then throws for the missing index:
 * https://github.com/Shopify/flash-list/issues/2291
 */
function Cell({ index, onLayout, ...viewProps }: ViewProps & { index: number }) {
  const itemCountRef = use(ItemCountRefContext);

  function handleLayout(event: LayoutChangeEvent) {
    if (index < itemCountRef.current) onLayout?.(event);
  }

  return <View {...viewProps} onLayout={handleLayout} />;
}

/** Use it in place of FlashList, whose props it takes. */
export function VirtualList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  const itemCount = props.data?.length ?? 0;
  const itemCountRef = useRef(itemCount);
  useLayoutEffect(() => {
    itemCountRef.current = itemCount;
  }, [itemCount]);

  return (
    <ItemCountRefContext value={itemCountRef}>
      <FlashList {...props} CellRendererComponent={Cell} />
    </ItemCountRefContext>
  );
}
