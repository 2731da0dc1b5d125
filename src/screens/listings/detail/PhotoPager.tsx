import type { ReactNode, Ref } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';

type PhotoPagerProps = {
  ref?: Ref<FlatList<string>>;
  urls: string[];
  height: number;
  initialIndex?: number;
  isScrollEnabled?: boolean;
  onIndexChange: (index: number) => void;
  renderPhoto: (url: string, index: number) => ReactNode;
};

/** Shows one photo at a time, at the width of the window. */
export function PhotoPager({
  ref,
  urls,
  height,
  initialIndex,
  isScrollEnabled,
  onIndexChange,
  renderPhoto,
}: PhotoPagerProps): ReactNode {
  const { width } = useWindowDimensions();
  return (
    <FlatList
      ref={ref}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEnabled={isScrollEnabled}
      data={urls}
      keyExtractor={(url) => url}
      initialScrollIndex={initialIndex}
      // Downloads only the visible photo and its neighbors.
      initialNumToRender={1}
      windowSize={3}
      getItemLayout={(_urls, index) => ({ index, length: width, offset: width * index })}
      onScroll={({ nativeEvent }) => onIndexChange(Math.round(nativeEvent.contentOffset.x / width))}
      renderItem={({ item, index }) => (
        <View style={{ width, height }}>{renderPhoto(item, index)}</View>
      )}
    />
  );
}
