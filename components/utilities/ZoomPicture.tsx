import { useMemo, useRef, useState } from 'react';
import { Image, View, type GestureResponderEvent } from 'react-native';
import { followFingers, MOST_ZOOM, UNZOOMED, zoomBy, type Point } from '@/utils/zoom';
import { CARD_SHADOW, IconAction } from '../kit';

const fingersOf = ({ nativeEvent }: GestureResponderEvent): Point[] =>
  Array.from(nativeEvent.touches, ({ pageX, pageY }) => ({ x: pageX, y: pageY }));

interface Props {
  label: string;
  uri: string;
  onError(): void;
}

/** A picture that can be pinched and dragged, or zoomed with buttons. */
export function ZoomPicture({ label, uri, onError }: Props) {
  const [zoom, setZoom] = useState(UNZOOMED);
  const [size, setSize] = useState<Point>({ x: 0, y: 0 });
  const fingers = useRef<Point[]>([]);
  function follow(event: GestureResponderEvent) {
    const [before, now] = [fingers.current, fingersOf(event)];
    fingers.current = now;
    setZoom((current) => followFingers(current, before, now, size));
  }
  // Kept as one element, so that a drag does not pass megabytes of picture at every frame.
  const picture = useMemo(
    () => (
      <Image
        accessibilityLabel={label}
        source={{ uri }}
        resizeMode="contain"
        style={{ flex: 1 }}
        onError={onError}
      />
    ),
    [label, uri, onError]
  );
  const transform = [{ translateX: zoom.x }, { translateY: zoom.y }, { scale: zoom.scale }];
  return (
    <View className="flex-1 overflow-hidden rounded-2xl bg-field">
      <View
        className="flex-1 web:touch-none web:select-none"
        onLayout={({ nativeEvent: { layout } }) => setSize({ x: layout.width, y: layout.height })}
        onStartShouldSetResponder={() => true}
        onResponderStart={(event) => void (fingers.current = fingersOf(event))}
        onResponderMove={follow}>
        <View style={{ flex: 1, transform }}>{picture}</View>
      </View>
      <View className="absolute bottom-2 right-2 flex-row rounded-full bg-card" style={CARD_SHADOW}>
        <IconAction
          icon="remove"
          label="Zoom out"
          disabled={zoom.scale === 1}
          onPress={() => setZoom(zoomBy(zoom, 1 / 2, size))}
        />
        <IconAction
          icon="add"
          label="Zoom in"
          disabled={zoom.scale === MOST_ZOOM}
          onPress={() => setZoom(zoomBy(zoom, 2, size))}
        />
      </View>
    </View>
  );
}
