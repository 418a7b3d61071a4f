import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { POSTER_WIDTH } from './Poster';

/** Scales the poster in `children` to the available width. A capture ignores this transform. */
export function PosterFrame({ children }) {
  const [frameWidth, setFrameWidth] = useState(POSTER_WIDTH);
  const [posterHeight, setPosterHeight] = useState(0);
  const scale = frameWidth / POSTER_WIDTH;
  return (
    <Card>
      <View
        onLayout={({ nativeEvent }) => setFrameWidth(nativeEvent.layout.width)}
        style={{ height: posterHeight * scale }}
      >
        <View
          onLayout={({ nativeEvent }) => setPosterHeight(nativeEvent.layout.height)}
          style={[styles.content, { transform: [{ scale }] }]}
        >
          {children}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { position: 'absolute', width: POSTER_WIDTH, transformOrigin: 'top left' },
});
