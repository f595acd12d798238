import { useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { StoredPhoto } from './groupPhotos';
import { PhotoImage } from './PhotoImage';
import { ZoomableView } from './ZoomableView';

interface Props {
  photos: StoredPhoto[];
  index: number;
  onSwipe: (photo: StoredPhoto) => void;
  onEndReached: () => void;
}

export function PhotoPager(props: Props) {
  const [size, setSize] = useState<{ width: number; height: number }>();
  return (
    <View
      testID="photo-pager"
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={styles.pager}
    >
      {size && <Pages {...props} width={size.width} height={size.height} />}
    </View>
  );
}

function Pages({
  photos,
  index,
  width,
  height,
  ...props
}: Props & { width: number; height: number }) {
  const list = useRef<FlatList<StoredPhoto>>(null);
  const scrolledIndex = useRef(index);
  const [initialIndex] = useState(index);
  const [zoomedId, setZoomedId] = useState<string | null>(null);

  // Follows an index that changed without a swipe: by a button, a new photo or a deletion.
  useEffect(() => {
    if (index === scrolledIndex.current) return;
    scrolledIndex.current = index;
    list.current?.scrollToIndex({ index, animated: false });
  }, [index]);

  function handleScroll(offsetX: number) {
    const nearestIndex = Math.round(offsetX / width);
    const photo = photos[nearestIndex];
    if (!photo || nearestIndex === scrolledIndex.current) return;
    scrolledIndex.current = nearestIndex;
    props.onSwipe(photo);
  }

  return (
    <FlatList
      ref={list}
      testID="photo-pages"
      horizontal
      pagingEnabled
      scrollEnabled={zoomedId !== photos[index]?.id}
      showsHorizontalScrollIndicator={false}
      data={photos}
      keyExtractor={({ id }) => id}
      initialScrollIndex={initialIndex}
      initialNumToRender={1}
      windowSize={3}
      getItemLayout={(_, itemIndex) => ({
        length: width,
        offset: width * itemIndex,
        index: itemIndex,
      })}
      onScroll={({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.x)}
      onEndReached={props.onEndReached}
      renderItem={({ item }) => (
        <ZoomableView
          width={width}
          height={height}
          onZoomChange={(isZoomed) => setZoomedId(isZoomed ? item.id : null)}
        >
          <PhotoImage canRetry photo={item} contentFit="contain" />
        </ZoomableView>
      )}
    />
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
});
