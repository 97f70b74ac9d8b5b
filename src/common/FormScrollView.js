import {
  createContext,
  useCallback,
  useContext,
  useImperativeHandle,
  useRef,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../theme';

const FIELD_MARGIN = spacing.lg;

export const FocusedFieldContext = createContext(null);

/** Returns a setter that takes the focused field's view, or null on blur. Null outside a FormScrollView. */
export const useSetFocusedField = () => useContext(FocusedFieldContext);

/** Scrolls the focused field, with its hint or error, into view when the keyboard shrinks the viewport. */
const FormScrollView = ({ ref, style, contentStyle, children }) => {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const focusedFieldRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: 0 });
  useImperativeHandle(ref, () => scrollViewRef.current);

  const scrollToFocusedField = useCallback(() => {
    focusedFieldRef.current?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const viewport = viewportRef.current;
        const requiredOffset = Math.min(
          top,
          top + height + FIELD_MARGIN - viewport.height,
        );
        if (viewport.height > 0 && requiredOffset > viewport.offset) {
          scrollViewRef.current?.scrollTo({ y: requiredOffset });
        }
      },
    );
  }, []);

  const setFocusedField = useCallback(
    fieldView => {
      focusedFieldRef.current = fieldView;
      scrollToFocusedField();
    },
    [scrollToFocusedField],
  );

  const handleLayout = ({ nativeEvent }) => {
    viewportRef.current.height = nativeEvent.layout.height;
    scrollToFocusedField();
  };

  const handleScroll = ({ nativeEvent }) => {
    viewportRef.current.offset = nativeEvent.contentOffset.y;
  };

  return (
    <ScrollView
      ref={scrollViewRef}
      style={style}
      contentContainerStyle={styles.grow}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onLayout={handleLayout}
      onScroll={handleScroll}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.grow, contentStyle]}
      >
        <FocusedFieldContext value={setFocusedField}>
          {children}
        </FocusedFieldContext>
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
});

export default FormScrollView;
