import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';

const PLACEHOLDER_TYPE = 'placeholder';

/**
 * A FlashList whose `data` may shrink.
 *
 * FlashList 2.3 truncates its layout table when `data` shrinks, but a recycled cell or a pending
 * layout event can still hold a removed index, which throws "not enough layouts"
 * (Shopify/flash-list#2291 and #2440). Placeholders without height keep every index valid, and
 * unlike a remount they keep the scroll position.
 */
export function VirtualList({
  data,
  keyExtractor,
  renderItem,
  getItemType,
  ItemSeparatorComponent,
  ...listProps
}) {
  const [maxLength, setMaxLength] = useState(data.length);
  if (data.length > maxLength) {
    setMaxLength(data.length);
  }
  const paddedData = useMemo(
    () => [...data, ...Array.from({ length: maxLength - data.length }, () => ({}))],
    [data, maxLength],
  );
  const isPlaceholder = (index) => index >= data.length;

  const renderCell = (info) =>
    isPlaceholder(info.index) ? null : (
      <>
        {renderItem(info)}
        {ItemSeparatorComponent && !isPlaceholder(info.index + 1) && <ItemSeparatorComponent />}
      </>
    );

  return (
    <FlashList
      data={paddedData}
      keyExtractor={(item, index) =>
        isPlaceholder(index) ? `${PLACEHOLDER_TYPE}-${index}` : keyExtractor(item)
      }
      getItemType={(item, index) => (isPlaceholder(index) ? PLACEHOLDER_TYPE : getItemType?.(item))}
      renderItem={renderCell}
      {...listProps}
    />
  );
}
