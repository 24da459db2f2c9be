import { startTransition, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { createHeightHandler } from './createHeightHandler';
import { SHEET_TIMING } from './motion';

/** Takes the height of its children, and animates each change after the first layout. */
export function AnimatedHeightView({ onHeightChange, children }) {
  const [contentHeight, setContentHeight] = useState(null);
  const height = useSharedValue('auto');
  const heightStyle = useAnimatedStyle(() => ({ height: height.get() }));
  const isMeasured = contentHeight !== null;

  useEffect(() => {
    if (isMeasured) height.set(withTiming(contentHeight, SHEET_TIMING));
  }, [height, isMeasured, contentHeight]);

  function handleHeightChange(nextHeight) {
    if (!isMeasured) height.set(nextHeight);
    // One transition commits both, so that whatever the parent animates starts in the same frame.
    startTransition(() => {
      setContentHeight(nextHeight);
      onHeightChange(nextHeight);
    });
  }

  return (
    <Animated.View style={[styles.clip, heightStyle]}>
      <View onLayout={createHeightHandler(handleHeightChange)} style={isMeasured && styles.unconstrained}>
        {children}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  unconstrained: { position: 'absolute', left: 0, right: 0 },
});
